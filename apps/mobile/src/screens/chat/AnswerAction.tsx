import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pill } from '@/components/Pill';
import { showToast } from '@/components/toast/toastStore';
import { type LinkCommand, resolveChatAction } from '@/domain/chatAction';
import { getFieldText } from '@/i18n/fieldText';
import { formatDate, formatDateTime } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { formatDueLabel } from '@/i18n/reminderText';
import { useRuntime } from '@/state/RuntimeContext';
import { useSettings } from '@/state/useSettings';
import { ACTION_ICONS } from '@/theme/actionIcons';
import { spacing } from '@/theme/metrics';
import {
  type ChatActionRequest,
  getChatActionState,
  runChatAction,
} from '@/workflows/chat/runChatAction';
import { ActionPrompt } from '../result/actions/ActionPrompt';
import { useActionMutation } from '../result/actions/useActionMutation';
import { CardProvider } from '../result/card/CardContext';

function LinkButton({ type, recipient, url }: LinkCommand): ReactNode {
  const { t } = useTranslation();
  const { links } = useRuntime().services;
  const { mutate: openLink } = useMutation({
    mutationFn: () => links.openUrl(url),
    onError: () => showToast({ type: 'error', message: t(`result.rowActions.${type}.failed`) }),
  });
  return (
    <Pill
      variant="outline"
      icon={type === 'call' ? 'phone' : 'mail'}
      label={t(`chat.actions.${type}`, { recipient })}
      onPress={() => openLink()}
      style={styles.button}
    />
  );
}

/** Returns the values that the entry takes from the answer, or "" if all come from the card. */
function describeEntry({ command }: ChatActionRequest, now: Date): string {
  const { target, type, start } = command;
  const title = target === 'entry' ? command.title : null;
  const time =
    target === 'entry' && type === 'createEvent'
      ? (command.allDay ? formatDate : formatDateTime)(start)
      : start && formatDueLabel(start, null, now);
  return title && time ? i18n.t('chat.entrySummary', { title, time }) : (title ?? time ?? '');
}

function EntryButton(request: ChatActionRequest): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { type } = request.command;
  const state = getChatActionState(request, useSettings());
  const mutation = useActionMutation(type, {
    executeAction: (duplicateChoice) => runChatAction(runtime, { ...request, duplicateChoice }),
    onValueNeeded(path) {
      const field = getFieldText(request.capture, path).name.toLowerCase();
      showToast({ type: 'error', message: t('chat.valueNeeded', { field }) });
    },
  });
  const cardLabel = t(`actions.${type}.${state}`);
  const description = describeEntry(request, runtime.services.clock.getNow());

  return (
    <View style={styles.entry}>
      <Pill
        variant={state === 'done' ? 'success' : 'primary'}
        icon={state === 'done' ? 'check' : ACTION_ICONS[type]}
        label={state === 'available' ? t(`chat.actions.${type}`, cardLabel) : cardLabel}
        isBusy={mutation.isPending}
        onPress={() => mutation.mutate(undefined)}
        style={styles.button}
      />
      {description !== '' && (
        <AppText variant="meta" color="textSecondary">
          {description}
        </AppText>
      )}
      <ActionPrompt type={type} mutation={mutation} />
    </View>
  );
}

/** The button for an answer's action, if the answer has one that the card can perform. */
export function AnswerAction({
  capture,
  message,
}: Pick<ChatActionRequest, 'capture' | 'message'>): ReactNode {
  const { targetLang } = useSettings();
  const { action } = message.details;
  const command = action && resolveChatAction(capture, action, targetLang);
  if (!command) return null;
  if (command.target === 'link') return <LinkButton {...command} />;
  return (
    <CardProvider captureId={capture.id}>
      <EntryButton capture={capture} message={message} command={command} />
    </CardProvider>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.sm },
  button: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: spacing.lg },
});
