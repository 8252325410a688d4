import { useCallback } from 'react';

import type { Capture } from '@/domain/capture';
import { parseValue } from '@/domain/fields/cardValues';
import { getDraftText, hasTimeOfDay } from '@/domain/fields/drafts';
import { hasInvalidIban, isValueUncertain } from '@/domain/fields/editing';
import {
  getAssumedEnd,
  getFieldTimeZone,
  isEndAssumed,
  isTimeZoneMissing,
} from '@/domain/fields/eventTimes';
import { type FieldPath, getTextFormat, withColumn } from '@/domain/fields/fieldPath';
import { getTimeZoneCity } from '@/domain/timeZones';
import { formatFieldValue, getFieldText, getOptionLabel } from '@/i18n/fieldText';
import { formatDateTime } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { getKindText } from '@/i18n/kindText';
import { useCard } from '../card/CardContext';

type FieldDisplay = {
  label: string;
  placeholder: string;
  value: string;
  isUncertain: boolean;
  hint?: string;
  error?: string;
};

const DELETED_DISPLAY: FieldDisplay = { label: '', placeholder: '', value: '', isUncertain: false };

/** Returns what follows a label: a phone's "Mobile", or a time's "Oslo time". */
function getLabelQualifier(capture: Capture, path: FieldPath): string {
  if (getTextFormat(path) === 'phone') {
    const phoneLabel = getDraftText(capture, withColumn(path, 'label'));
    return phoneLabel && getOptionLabel(phoneLabel);
  }
  const timeZone = hasTimeOfDay(capture, path.fieldId) && getFieldTimeZone(capture, path.fieldId);
  return timeZone ? i18n.t('result.timeZone.localTime', { city: getTimeZoneCity(timeZone) }) : '';
}

function getFieldDisplay(capture: Capture, path: FieldPath): FieldDisplay {
  const { error } = parseValue(capture, path);
  const { label, placeholder } = getFieldText(capture, path);
  const display: FieldDisplay = {
    label: [label, getLabelQualifier(capture, path)].filter(Boolean).join(' · '),
    placeholder,
    value: formatFieldValue(capture, path),
    isUncertain: isValueUncertain(capture, path),
    error: error && i18n.t(`inputErrors.${error}`),
  };
  if (hasInvalidIban(capture, path)) return { ...display, hint: i18n.t('result.invalidIban') };
  if (isTimeZoneMissing(capture, path.fieldId)) {
    return { ...display, hint: i18n.t('result.timeZone.missing') };
  }
  if (path.fieldId === 'end' && isEndAssumed(capture)) {
    const hint = getKindText(capture.kind).assumedEnd ?? i18n.t('result.assumedEnd');
    const value = formatDateTime(getAssumedEnd(capture));
    return { ...display, value, hint: display.isUncertain ? hint : undefined };
  }
  return display;
}

/** Returns what a row shows for the value at `path`. */
export function useFieldDisplay(path: FieldPath): FieldDisplay {
  const select = useCallback((capture: Capture) => getFieldDisplay(capture, path), [path]);
  return useCard(select) ?? DELETED_DISPLAY;
}

/** Returns the noun by which the card calls the value at `path`. */
export function useFieldName(path: FieldPath): string {
  const select = useCallback((capture: Capture) => getFieldText(capture, path).name, [path]);
  return useCard(select) ?? '';
}
