import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './Illustration';
import { useIsShortScreen } from './useIsShortScreen';

const ILLUSTRATION_HEIGHT = { regular: 210, short: 104 };

type EmptyStateProps = {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const illustrationHeight = ILLUSTRATION_HEIGHT[useIsShortScreen() ? 'short' : 'regular'];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Illustration name={illustration} height={illustrationHeight} />
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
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
  title: { maxWidth: 280, marginTop: spacing.xs },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
});
