import type { Capture } from '@/domain/capture';
import { parseValue } from '@/domain/fields/cardValues';
import { isEndAssumed, isUnconfirmedGuess } from '@/domain/fields/editing';
import type { FieldPath } from '@/domain/fields/fieldPath';
import { getAssumedEnd } from '@/domain/fields/pickerValue';
import { formatFieldValue, getFieldLabel } from '@/i18n/fieldText';
import { formatDateTime } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { getKindText } from '@/i18n/kindText';
import { useCard } from '../card/CardContext';

type ValueDisplay = { value: string; isGuess: boolean; hint?: string; error?: string };

function getValueDisplay(capture: Capture, path: FieldPath): ValueDisplay {
  const isGuess = isUnconfirmedGuess(capture, path);
  if (path.fieldId === 'end' && isEndAssumed(capture)) {
    const hint = getKindText(capture.kind).assumedEnd ?? i18n.t('result.assumedEnd');
    const value = formatDateTime(getAssumedEnd(capture));
    return { value, isGuess, hint: isGuess ? hint : undefined };
  }
  const { error } = parseValue(capture, path);
  const value = formatFieldValue(capture, path);
  return { value, isGuess, error: error && i18n.t(`inputErrors.${error}`) };
}

/** Returns what a row shows for the value at `path`. */
export function useFieldDisplay(
  path: FieldPath,
): ValueDisplay & { label: string; placeholder: string } {
  const display = useCard((capture) => getValueDisplay(capture, path));
  return {
    label: getFieldLabel(path),
    placeholder: i18n.t(`fields.${path.fieldId}.add`),
    ...(display ?? { value: '', isGuess: false }),
  };
}
