import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { wasReadFromCode } from '@/domain/capture';
import { isTimeZoneMissing } from '@/domain/fields/eventTimes';
import { TIME_ZONE_FIELD_IDS } from '@/domain/fields/flight';
import { getKindText } from '@/i18n/kindText';
import { useCard } from './CardContext';

export function CardNotice(): ReactNode {
  const { t } = useTranslation();
  const caution = useCard(({ kind }) => getKindText(kind).caution ?? null);
  const wasReadOnPhone = useCard(wasReadFromCode);

  if (caution) return <Notice icon="warningCircle" {...caution} />;
  if (!wasReadOnPhone) return null;
  return (
    <Notice
      icon="smartphoneDevice"
      title={t('result.notices.readOnPhone')}
      message={t('result.notices.noQuotaUsed')}
    />
  );
}

/** A flight's time zone rows are flagged too, but are off screen when the card opens. */
export function MissingTimeZoneNotice(): ReactNode {
  const { t } = useTranslation();
  const isMissing = useCard((capture) =>
    Object.values(TIME_ZONE_FIELD_IDS).some((fieldId) => isTimeZoneMissing(capture, fieldId)),
  );
  if (!isMissing) return null;
  return (
    <Notice
      isWarning
      icon="warningCircle"
      title={t('result.timeZone.missingTitle')}
      message={t('result.timeZone.missingMessage')}
    />
  );
}

export function ReadingProblemNotice(): ReactNode {
  const { t } = useTranslation();
  const problem = useCard(({ readingProblem }) => readingProblem);
  if (!problem) return null;
  return (
    <Notice
      isWarning
      icon="warningCircle"
      title={t(`result.readingProblems.${problem}.title`)}
      message={t(`result.readingProblems.${problem}.message`)}
    />
  );
}
