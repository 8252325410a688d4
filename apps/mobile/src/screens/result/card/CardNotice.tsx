import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { useCard } from './CardContext';

export function CardNotice(): ReactNode {
  const { t } = useTranslation();
  const isMedicine = useCard(({ kind }) => kind === 'medicine');
  const wasReadOnPhone = useCard(
    ({ fields, countedMonthKey }) => fields !== null && countedMonthKey === null,
  );

  if (isMedicine) {
    return (
      <Notice
        icon="warningCircle"
        title={t('result.notices.medicineTitle')}
        message={t('result.notices.medicineMessage')}
      />
    );
  }
  if (!wasReadOnPhone) return null;
  return (
    <Notice
      icon="smartphoneDevice"
      title={t('result.notices.readOnPhone')}
      message={t('result.notices.noQuotaUsed')}
    />
  );
}
