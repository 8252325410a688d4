import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Spinner } from '@/components/ProgressRing';
import { Row } from '@/components/Row';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showToast } from '@/components/toast/toastStore';
import { resetDatabaseQueries } from '@/state/databaseQueries';
import { useRuntime } from '@/state/RuntimeContext';
import { iconSizes } from '@/theme/metrics';
import { clearAllData } from '@/workflows/clearAllData';

export function ClearDataCard(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const clearing = useMutation({
    mutationFn: () => clearAllData(runtime),
    onSuccess: () => showToast({ type: 'success', message: t('settings.clear.done') }),
    onError: () => showToast({ type: 'error', message: t('settings.clear.failed') }),
    onSettled: () => resetDatabaseQueries(queryClient),
  });

  return (
    <Card>
      <Row disabled={clearing.isPending} onPress={() => setIsConfirming(true)}>
        <IconTile icon="trash" tone="terracotta" />
        <AppText variant="bodyStrong" color="errorText">
          {t('settings.clear.label')}
        </AppText>
        {clearing.isPending && <Spinner size={iconSizes.pill} />}
      </Row>
      {isConfirming && (
        <ConfirmSheet
          icon="trash"
          title={t('settings.clear.title')}
          message={t('settings.clear.message')}
          confirmLabel={t('settings.clear.confirm')}
          isDestructive
          onConfirm={() => clearing.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
