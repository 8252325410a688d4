import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';
import { AppText, type AppTextProps } from './AppText';
import { IconButton } from './IconButton';
import { Pill } from './Pill';
import { useHasLargeText } from './useHasLargeText';

/** The header of a tab: a large title, and `children` at the right end. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText role="heading" variant="screenTitle">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="navArrowLeft" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

type CancelButtonProps = { onPress: () => void; pillStyle?: StyleProp<ViewStyle> };

/** An icon in large text, where the label would leave no room for the title. */
export function CancelButton({ onPress, pillStyle }: CancelButtonProps): ReactNode {
  const { t } = useTranslation();
  const buttonProps = { label: t('common.cancel'), onPress };
  return useHasLargeText() ? (
    <IconButton icon="xmark" {...buttonProps} />
  ) : (
    <Pill {...buttonProps} style={pillStyle} />
  );
}

export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.header}>{children}</View>;
}

export function HeaderTitle(textProps: AppTextProps): ReactNode {
  return <AppText role="heading" variant="section" align="center" {...textProps} />;
}

type StackHeaderProps = { left?: ReactNode; center?: ReactNode; right?: ReactNode };

export function StackHeader({ left = <BackButton />, center, right }: StackHeaderProps): ReactNode {
  return (
    <HeaderBar>
      <View style={styles.side}>{left}</View>
      {center}
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  tabHeader: {
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  side: { flex: 1, flexDirection: 'row', minWidth: sizes.headerButton },
  rightSide: { justifyContent: 'flex-end' },
});
