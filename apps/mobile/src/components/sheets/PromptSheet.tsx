import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import { AppText } from '../AppText';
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
  return (
    <Sheet onClose={onClose}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.texts}>
          {artwork}
          <AppText role="heading" variant="title" align="center" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary" align="center" style={styles.message}>
            {message}
          </AppText>
        </View>
        {children}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  texts: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  title: { maxWidth: 330, marginTop: spacing.sm },
  message: { maxWidth: 270 },
});
