import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import { useStackNavigation } from '@/navigation/routes';

export function ReportButton({ monthKey }: { monthKey: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Pill
      icon="shareIos"
      label={t('report.action')}
      onPress={() => navigation.navigate('Report', { monthKey })}
    />
  );
}
