import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActionType } from '@/api/generated';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { useServices } from '@/services/ServicesContext';
import type { DuplicateChoice } from '@/workflows/actions/actionDefinition';
import type { ActionOutcome } from '@/workflows/actions/runAction';
import { useCopyPassword } from './useCopyPassword';

type ActionPromptProps = {
  type: ActionType;
  outcome: ActionOutcome;
  onChoose: (choice: DuplicateChoice) => void;
  onClose: () => void;
};

/** The sheet for an outcome that needs the user's decision. */
export function ActionPrompt({ type, outcome, onChoose, onClose }: ActionPromptProps): ReactNode {
  const { t } = useTranslation();
  const { permissions, wifi } = useServices();
  const copyPassword = useCopyPassword();

  if (outcome.status === 'permissionDenied') {
    const appName = t(`actions.permissions.appNames.${outcome.permission}`);
    return (
      <ConfirmSheet
        icon="lock"
        title={t('actions.permissions.title', { appName })}
        message={t('actions.permissions.message')}
        confirmLabel={t('common.openSettings')}
        cancelLabel={t('common.notNow')}
        onConfirm={() => void permissions.openSettings()}
        onClose={onClose}
      />
    );
  }
  if (outcome.status === 'needsSystemSettings') {
    return (
      <ConfirmSheet
        icon="wifi"
        title={t('actions.joinWifi.settingsTitle')}
        message={t('actions.joinWifi.settingsMessage')}
        confirmLabel={t('actions.joinWifi.openSettings')}
        onConfirm={() => void copyPassword().then(wifi.openWifiSettings)}
        onClose={onClose}
      />
    );
  }
  if (outcome.status !== 'duplicate') return null;

  return type === 'addContact' ? (
    <ConfirmSheet
      icon="userSquare"
      title={t('actions.addContact.duplicateTitle')}
      message={outcome.message}
      confirmLabel={t('actions.addContact.merge')}
      onConfirm={() => onChoose('merge')}
      onClose={onClose}
    >
      <Button
        label={t('actions.addContact.addNew')}
        variant="outline"
        size="medium"
        onPress={() => onChoose('addNew')}
      />
    </ConfirmSheet>
  ) : (
    <ConfirmSheet
      icon="wallet"
      title={t('actions.logExpense.duplicateTitle')}
      message={outcome.message}
      confirmLabel={t('actions.logExpense.addNew')}
      onConfirm={() => onChoose('addNew')}
      onClose={onClose}
    />
  );
}
