import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { useIsOnline } from '@/state/useIsOnline';
import type { VoiceInput } from './useVoiceInput';

type ComposerNoticeProps = {
  voiceInput: VoiceInput;
  onTypeInstead: () => void;
  onClear: () => void;
};

/** Explains why a question cannot be sent or spoken. */
export function ComposerNotice({
  voiceInput,
  onTypeInstead,
  onClear,
}: ComposerNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { isDenied, openSettings, problem } = voiceInput;

  useEffect(() => {
    if (!problem) return;
    AccessibilityInfo.announceForAccessibility(t(`chat.voiceProblems.${problem}.title`));
  }, [problem, t]);

  if (!isOnline) {
    return <Notice icon="wifiOff" title={t('common.offline')} message={t('chat.offlineMessage')} />;
  }
  if (isDenied && !isKeyboardVisible) {
    return (
      <Notice
        icon="microphoneMute"
        title={t('chat.microphoneDenied.title')}
        message={t('chat.microphoneDenied.message')}
        action={<Pill size="chip" label={t('common.openSettings')} onPress={openSettings} />}
      />
    );
  }
  if (!problem) return null;
  if (problem === 'uncertain' || problem === 'truncated') {
    return (
      <Notice
        icon="microphone"
        title={t(`chat.voiceProblems.${problem}.title`)}
        message={t(`chat.voiceProblems.${problem}.message`)}
        action={<Pill size="chip" label={t('chat.clearQuestion')} onPress={onClear} />}
      />
    );
  }

  const isFailure = problem !== 'permissionRequested' && problem !== 'tooShort';
  return (
    <Notice
      icon={isFailure ? 'warningCircle' : 'microphone'}
      title={t(`chat.voiceProblems.${problem}.title`)}
      message={t(`chat.voiceProblems.${problem}.message`)}
      action={
        isFailure && <Pill size="chip" label={t('chat.typeInstead')} onPress={onTypeInstead} />
      }
    />
  );
}
