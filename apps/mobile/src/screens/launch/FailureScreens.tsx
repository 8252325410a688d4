/** The screens that replace the whole app, and so cannot rely on navigation. */
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { createThemedStyles } from '@/theme/useColors';

const MIN_BUTTON_WIDTH = 204;

type FailureScreenProps = {
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

function FailureScreen({ title, message, action }: FailureScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState illustration="historyEmpty" title={title} message={message}>
        {action && <Button {...action} style={styles.button} />}
      </EmptyState>
    </SafeAreaView>
  );
}

export function LaunchErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('common.launchError.title')}
      message={t('common.launchError.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function UpdateRequiredScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('common.updateRequired.title')}
      message={t('common.updateRequired.message')}
    />
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{ label: t('common.crash.action'), onPress: () => resetErrorBoundary() }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  button: { minWidth: MIN_BUTTON_WIDTH },
}));
