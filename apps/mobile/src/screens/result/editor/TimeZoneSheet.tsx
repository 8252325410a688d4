import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, OptionSheet, type OptionSheetProps } from '@/components/sheets/OptionSheet';
import {
  getTimeZoneCity,
  getTimeZoneEntry,
  listTimeZoneNames,
  parseTimeZone,
} from '@/domain/timeZones';

/** Listed first, so that an abbreviation finds the zone that most people mean by it. */
const COMMON_TIME_ZONES = [
  'Europe/London',
  'Europe/Paris',
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'Asia/Kolkata',
  'Asia/Shanghai',
  'Asia/Tokyo',
  'Australia/Sydney',
];

function toOption(name: string): Option {
  const { country, abbreviations, aliases } = getTimeZoneEntry(name);
  return {
    value: name,
    label: getTimeZoneCity(name),
    description: [country, abbreviations.join('/')].filter(Boolean).join(' · '),
    keywords: [name, ...aliases].join(' '),
  };
}

type TimeZoneSheetProps = Omit<OptionSheetProps, 'options' | 'searchLabel'>;

/** The empty value stands for the zone that the phone is in. */
export function TimeZoneSheet(props: TimeZoneSheetProps): ReactNode {
  const { t } = useTranslation();
  const selectedName = parseTimeZone(props.selectedValue ?? '').value;
  const names = new Set([
    ...(selectedName ? [selectedName] : []),
    ...COMMON_TIME_ZONES,
    ...listTimeZoneNames(),
  ]);
  const options = [{ value: '', label: t('result.timeZone.phone') }, ...[...names].map(toOption)];
  return <OptionSheet {...props} options={options} searchLabel={t('result.timeZone.search')} />;
}
