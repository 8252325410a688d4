import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radii } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { Icon } from './Icon';

type IconTileProps = { icon: IconName; tone: ToneName; size?: number };

export function IconTile({ icon, tone, size = 34 }: IconTileProps): ReactNode {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
