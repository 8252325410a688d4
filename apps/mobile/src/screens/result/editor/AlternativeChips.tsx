import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScalePressable } from '@/components/ScalePressable';
import type { Capture } from '@/domain/capture';
import {
  listAlternatives,
  type ReadingParts,
  shortenReading,
  splitAtDifference,
} from '@/domain/fields/alternatives';
import { setDraftText } from '@/domain/fields/editing';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { isDateField } from '@/domain/fields/pickerValue';
import { formatFieldValue } from '@/i18n/fieldText';
import { getHitSlop, radii, sizes, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { useCard, useCardTone } from '../card/CardContext';

type Chip = ReadingParts & { text: string; label: string };

function listChips(capture: Capture, path: FieldPath): Chip[] {
  return listAlternatives(capture, path).map((text) => {
    const label = formatFieldValue({ ...capture, ...setDraftText(capture, path, text) }, path);
    const parts = splitAtDifference(label, formatFieldValue(capture, path));
    return { text, label, ...(isDateField(path) ? parts : shortenReading(parts)) };
  });
}

type AlternativeChipsProps = { path: FieldPath; onSelect: (text: string) => void };

/** The other readings of the value at `path`, each underlined where it differs from that value. */
export function AlternativeChips({ path, onSelect }: AlternativeChipsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = useCardTone();
  const chips = useCard((capture) => listChips(capture, path)) ?? [];
  if (chips.length === 0) return null;

  return (
    <View style={styles.chips}>
      <AppText variant="metaStrong" color={tone} style={styles.heading}>
        {t('result.editor.alternatives')}
      </AppText>
      {chips.map(({ text, label, before, difference, after }) => (
        <ScalePressable
          key={text}
          aria-label={t('result.editor.useReading', { reading: label })}
          hitSlop={getHitSlop(sizes.chip)}
          onPress={() => onSelect(text)}
          style={styles.chip}
        >
          <AppText variant="chip" numberOfLines={2}>
            {before}
            <AppText variant="chip" color={tone} style={styles.difference}>
              {difference}
            </AppText>
            {after}
          </AppText>
        </ScalePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  heading: { width: '100%', paddingHorizontal: spacing.xs },
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.chip,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.toast,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  difference: { textDecorationLine: 'underline' },
}));
