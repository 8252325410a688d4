import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { iconSizes, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { OnTint } from '../TintView';
import { useHasLargeText } from '../useHasLargeText';
import { Sheet } from './Sheet';

type PromptSheetProps = {
  /** An illustration or an icon above the title. */
  artwork?: ReactNode;
  title: string;
  message: string;
  onClose: () => void;
  /** The choices. */
  children: ReactNode;
};

export function PromptSheet({
  artwork,
  title,
  message,
  onClose,
  children,
}: PromptSheetProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Sheet onClose={onClose}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.texts}>
          {artwork}
          <AppText role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </AppText>
          <AppText
            variant="small"
            color="textSecondary"
            align="center"
            style={!hasLargeText && styles.message}
          >
            {message}
          </AppText>
        </View>
        {children}
      </ScrollView>
    </Sheet>
  );
}

type PromptIconProps = { name: IconName; isDestructive?: boolean };

export function PromptIcon({ name, isDestructive = false }: PromptIconProps): ReactNode {
  const styles = useStyles();
  // Large text needs the icon's height to keep the choices in view.
  if (useHasLargeText()) return null;
  return (
    <View style={[styles.iconCircle, isDestructive && styles.destructiveIconCircle]}>
      {isDestructive ? (
        <Icon name={name} size={iconSizes.large} color="errorText" />
      ) : (
        <OnTint>
          <Icon name={name} size={iconSizes.large} color="accentText" />
        </OnTint>
      )}
    </View>
  );
}

/** A choice below the main one. */
export function SheetButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return <Button variant="outline" size="medium" {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  texts: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  title: { marginTop: spacing.sm },
  message: { maxWidth: sizes.centeredMessage },
  iconCircle: {
    marginTop: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  destructiveIconCircle: { backgroundColor: colors.errorTint },
}));
