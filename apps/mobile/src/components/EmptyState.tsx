import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ToneName } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';
import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './Illustration';
import { useHasLargeText } from './useHasLargeText';
import { useIsShortScreen } from './useIsShortScreen';

const ILLUSTRATION_HEIGHT = { regular: 210, short: 104 };

type EmptyStateProps = {
  illustration: IllustrationName | ReactElement;
  /** Draws a circle of this tone's tint behind the illustration. */
  tone?: ToneName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({
  illustration,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const { tones } = useColors();
  const hasLargeText = useHasLargeText();
  const illustrationHeight = ILLUSTRATION_HEIGHT[useIsShortScreen() ? 'short' : 'regular'];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <View style={styles.artwork}>
        {tone && (
          <View
            style={[
              styles.circle,
              { width: illustrationHeight, backgroundColor: tones[tone].tint },
            ]}
          />
        )}
        {typeof illustration === 'string' ? (
          <Illustration name={illustration} height={illustrationHeight} />
        ) : (
          illustration
        )}
      </View>
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText
        variant={hasLargeText ? 'small' : 'body'}
        color="textSecondary"
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  artwork: { alignSelf: 'stretch', alignItems: 'center' },
  circle: { position: 'absolute', height: '100%', borderRadius: radii.full },
  title: { maxWidth: sizes.centeredTitle, marginTop: spacing.xs },
  message: { maxWidth: sizes.centeredMessage },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
});
