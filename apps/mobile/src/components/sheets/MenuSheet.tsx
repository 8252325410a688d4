import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';
import { AppText } from '../AppText';
import { Card, DividedList } from '../Card';
import { Sheet } from './Sheet';

type MenuSheetProps = {
  title: string;
  message?: string;
  dividerInset?: number;
  onClose: () => void;
  /** One row for each choice. */
  children: ReactNode;
};

export function MenuSheet({
  title,
  message,
  dividerInset,
  onClose,
  children,
}: MenuSheetProps): ReactNode {
  return (
    <Sheet onClose={onClose}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
        </View>
        <Card>
          <DividedList inset={dividerInset}>{children}</DividedList>
        </Card>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  texts: { gap: spacing.xs },
});
