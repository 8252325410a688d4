import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { PromptIcon, PromptSheet, SheetButton } from '@/components/sheets/PromptSheet';
import type { CardAction } from '@/domain/completedAction';
import { getCardFields } from '@/domain/fields/cardValues';
import { useServices } from '@/services/ServicesContext';
import { useCard } from '../card/CardContext';
import { ContactMergeSheet } from './ContactMergeSheet';
import type { ActionMutation } from './useActionMutation';
import { useCopyPassword } from './useCopyPassword';
import { useOpenEntry } from './useOpenEntry';

type MessageSheetProps = { message: string; onClose: () => void };

function WifiSettingsSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const { wifi } = useServices();
  const copyPassword = useCopyPassword();
  const hasPassword = useCard((capture) => Boolean(getCardFields(capture).password));
  return (
    <ConfirmSheet
      icon="wifi"
      title={t('actions.joinWifi.settingsTitle')}
      message={hasPassword ? `${message} ${t('actions.joinWifi.passwordNotice')}` : message}
      confirmLabel={t('actions.joinWifi.openSettings')}
      onConfirm={() => void copyPassword().then(wifi.openWifiSettings)}
      onClose={onClose}
    />
  );
}

type DuplicateSheetProps = MessageSheetProps & { onAddNew: () => void };

function DuplicateEventSheet({
  eventId,
  onAddNew,
  ...sheetProps
}: DuplicateSheetProps & { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const openEntry = useOpenEntry();
  return (
    <PromptSheet
      artwork={<PromptIcon name="calendar" />}
      title={t('actions.createEvent.duplicateTitle')}
      {...sheetProps}
    >
      <Button
        label={t('actions.createEvent.openDuplicate')}
        // iOS cannot present the event over a sheet that is closing.
        onPress={() => void openEntry('createEvent', eventId).then(sheetProps.onClose)}
      />
      <SheetButton label={t('actions.createEvent.addNew')} onPress={onAddNew} />
      <SheetButton label={t('common.cancel')} onPress={sheetProps.onClose} />
    </PromptSheet>
  );
}

function DuplicateExpenseSheet({ onAddNew, ...sheetProps }: DuplicateSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      icon="wallet"
      title={t('actions.logExpense.duplicateTitle')}
      confirmLabel={t('actions.logExpense.addNew')}
      onConfirm={onAddNew}
      {...sheetProps}
    />
  );
}

type ActionPromptProps = { type: CardAction; mutation: ActionMutation };

/** The sheet for an outcome that needs the user's decision. */
export function ActionPrompt({ type, mutation }: ActionPromptProps): ReactNode {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { data: outcome, mutate, reset } = mutation;

  switch (outcome?.status) {
    case 'permissionDenied': {
      const appName = t(`actions.permissions.appNames.${outcome.permission}`);
      return (
        <ConfirmSheet
          icon="lock"
          title={t('actions.permissions.title', { appName })}
          message={t('actions.permissions.message')}
          confirmLabel={t('common.openSettings')}
          cancelLabel={t('common.notNow')}
          onConfirm={() => void permissions.openSettings()}
          onClose={reset}
        />
      );
    }
    case 'needsSystemSettings':
      return <WifiSettingsSheet message={outcome.message} onClose={reset} />;
    case 'needsMergeReview':
      return (
        <ContactMergeSheet
          message={outcome.message}
          preview={outcome.preview}
          onChoose={mutate}
          onClose={reset}
        />
      );
    case 'duplicate': {
      const { message, targetId } = outcome;
      const sheetProps = { message, onAddNew: () => mutate({ type: 'addNew' }), onClose: reset };
      return type === 'createEvent' && targetId ? (
        <DuplicateEventSheet eventId={targetId} {...sheetProps} />
      ) : (
        <DuplicateExpenseSheet {...sheetProps} />
      );
    }
    default:
      return null;
  }
}
