import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/theme/metrics';

/** A heading and a row of pills that scrolls to the screen's edges. */
export function ChoiceGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      <AppText variant="overline" color="textTertiary" style={styles.heading}>
        {label}
      </AppText>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.pills}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginLeft: spacing.xs },
  scrollView: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs },
  pills: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
