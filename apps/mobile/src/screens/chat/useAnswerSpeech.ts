import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { listPlainLines } from '@/domain/markdown';
import { useRuntime } from '@/state/RuntimeContext';
import { useIsForeground } from '@/state/useIsForeground';
import { useSettings } from '@/state/useSettings';
import type { AnsweredQuestion } from '@/workflows/chat/askQuestion';

/** Returns a function that reads a new answer aloud, or else announces it to a screen reader. */
export function useAnswerSpeech(): (answeredQuestion: AnsweredQuestion) => void {
  const { i18n } = useTranslation();
  const { services, settings, reportError } = useRuntime();
  const { appLifecycle, speech } = services;
  const { speakAnswers } = useSettings();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (speakAnswers && isForeground) return () => void speech.stopSpeaking();
  }, [speakAnswers, isForeground, speech]);

  return ({ question, answer }) => {
    const text = listPlainLines(answer).join('\n');
    // Read from their sources, because both can change while the request is running.
    const canSpeak = settings.getState().speakAnswers && appLifecycle.isForeground();
    if (question.isSpoken && canSpeak) {
      speech.speakText(text, i18n.language).catch(reportError);
    } else {
      AccessibilityInfo.announceForAccessibility(text);
    }
  };
}
