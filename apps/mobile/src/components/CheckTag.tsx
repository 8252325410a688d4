import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';

/** Marks a guess that the user has not confirmed. */
export function CheckTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag icon="warningCircle" label={t('result.check')} variant="warning" />;
}
