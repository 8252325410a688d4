import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { getPipelineState } from '@/domain/history';
import { usePlanStatus } from '@/state/usePlanStatus';
import type { BatchItem } from '@/workflows/batch/batchItems';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';

/** Offers a plan if the quota did not cover an import. */
export function QuotaNotice({ items }: { items: BatchItem[] }): ReactNode {
  const { t } = useTranslation();
  const openUpgrade = useOpenUpgrade();
  const { hasQuota } = usePlanStatus();
  const count = items.filter(({ capture }) => getPipelineState(capture.state) === 'quota').length;
  if (count === 0 || hasQuota) return null;
  return (
    <Notice
      isWarning
      icon="hourglass"
      title={t('batch.overQuota', { count })}
      action={<Pill size="chip" label={t('plan.upgrade')} onPress={openUpgrade} />}
    />
  );
}
