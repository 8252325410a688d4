import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ToneName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radii } from '@/theme/metrics';
import { Icon } from './Icon';
import { TintView } from './TintView';

const DEFAULT_SIZE = 34;

type IconTileProps = { icon: IconName; tone: ToneName; size?: number };

export function IconTile({ icon, tone, size = DEFAULT_SIZE }: IconTileProps): ReactNode {
  return (
    <TintView tone={tone} style={[styles.tile, { width: size, height: size }]}>
      <Icon name={icon} color={tone} />
    </TintView>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
