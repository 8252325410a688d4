import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoicePill } from '@/components/ChoicePill';
import { spacing } from '@/theme/metrics';

type TimeChip = { label: string; isSelected: boolean; onSelect: () => void };

/** The alternatives to the time in the row above. */
export function TimeChips({ label, chips }: { label: string; chips: TimeChip[] }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {chips.map(({ onSelect, ...chip }) => (
        <ChoicePill
          key={chip.label}
          {...chip}
          size="chip"
          variant="muted"
          onPress={chip.isSelected ? undefined : onSelect}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  chip: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
