import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card, DividedList } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Spinner } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import type { ToneName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { iconSizes, spacing } from '@/theme/metrics';

const DIVIDER_INSET = 62;

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <GroupHeading style={styles.sectionTitle}>{title}</GroupHeading>
      <Card>
        <DividedList inset={DIVIDER_INSET}>{children}</DividedList>
      </Card>
    </View>
  );
}

type SettingRowProps = {
  icon: IconName;
  tone: ToneName;
  label: string;
  value?: string;
  isBusy?: boolean;
  onPress: () => void;
};

export function SettingRow({
  icon,
  tone,
  label,
  value,
  isBusy = false,
  onPress,
}: SettingRowProps): ReactNode {
  return (
    <Row aria-busy={isBusy} disabled={isBusy} onPress={onPress}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{label}</AppText>
        {value !== undefined && <AppText color="textTertiary">{value}</AppText>}
      </View>
      <View style={styles.accessory}>
        {isBusy ? (
          <Spinner size={iconSizes.pill} />
        ) : (
          <Icon name="navArrowRight" size={iconSizes.pill} color="textSecondary" />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  sectionTitle: { paddingLeft: spacing.xs },
  // A value that does not fit beside the label moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  accessory: { marginLeft: -spacing.sm },
});
