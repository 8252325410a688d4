import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CompletedAction } from '@/domain/completedAction';
import { Tag } from './Tag';

type CompletedActionTagProps = { label: string; effect: CompletedAction['effect'] };

/** Shows `label` as a success, or a warning if the action succeeded only in part. */
export function CompletedActionTag({ label, effect }: CompletedActionTagProps): ReactNode {
  const { t } = useTranslation();
  return effect === 'partlyTranslated' ? (
    <Tag variant="warning" label={t('actions.effects.partlyTranslated')} />
  ) : (
    <Tag variant="success" icon="check" label={label} />
  );
}
