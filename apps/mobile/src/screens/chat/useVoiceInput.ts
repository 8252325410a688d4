import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { ApiError } from '@/api/apiError';
import type { Capture } from '@/domain/capture';
import { getCardFields, getCardTitle } from '@/domain/fields/cardValues';
import { reportUnexpectedError } from '@/services/errorPolicy';
import { useServices } from '@/services/ServicesContext';
import type { ChatThread } from '@/state/useChatThread';
import { usePermission } from '@/state/usePermission';
import {
  type RecordingDecision,
  type RecordingSession,
  startRecordingSession,
} from '@/workflows/chat/voiceQuestion';

type VoiceProblem =
  | 'permissionRequested'
  | 'tooShort'
  | 'recorderFailed'
  | 'silence'
  | 'uncertain'
  | 'truncated'
  | 'transcriptionFailed';

export type VoiceInput = {
  isDenied: boolean;
  openSettings: () => void;
  isRecording: boolean;
  /** The words that the phone has recognized so far. Empty if it is recording for the server. */
  liveText: string;
  getLevel: () => number;
  startRecording: () => void;
  endRecording: (decision: RecordingDecision) => void;
  /** Why the last press produced no question. */
  problem: VoiceProblem | null;
  clearProblem: () => void;
};

function getTranscriptionProblem(error: unknown): VoiceProblem {
  const isSilence = error instanceof ApiError && error.code === 'no_speech_found';
  return isSilence ? 'silence' : 'transcriptionFailed';
}

function listExpectedPhrases(capture: Capture): string[] {
  const itemNames = getCardFields(capture).items?.map(({ name }) => name ?? '') ?? [];
  return [getCardTitle(capture), ...itemNames].filter(Boolean);
}

export function useVoiceInput(
  capture: Capture,
  sendUtterance: ChatThread['sendUtterance'],
): VoiceInput {
  const services = useServices();
  const { haptics, useRecorder } = services;
  const recorder = useRecorder();
  const permission = usePermission('microphone');
  // A release can arrive before the render that follows the press.
  const sessionRef = useRef<RecordingSession>(null);
  const [isRecording, setIsRecording] = useState(false);
  const [liveText, setLiveText] = useState('');
  const getLevel = useCallback(() => sessionRef.current?.getLevel() ?? 0, []);
  const [problem, setProblem] = useState<VoiceProblem | null>(null);

  function showProblem(newProblem: VoiceProblem): void {
    haptics.playFeedback('warning');
    setProblem(newProblem);
  }

  async function recordQuestion(): Promise<void> {
    sessionRef.current = startRecordingSession(services, recorder, {
      expectedPhrases: listExpectedPhrases(capture),
      onText: setLiveText,
    });
    setIsRecording(true);
    const outcome = await sessionRef.current.outcome.catch((error) => {
      reportUnexpectedError(services, error);
      return 'recorderFailed' as const;
    });
    sessionRef.current = null;
    setIsRecording(false);
    setLiveText('');

    if (outcome === 'cancelled') return;
    if (typeof outcome === 'string') return showProblem(outcome);
    const result = await sendUtterance(outcome).catch(getTranscriptionProblem);
    if (result !== 'sent') showProblem(result);
  }

  function startRecording(): void {
    if (sessionRef.current) return;
    if (permission.status === 'granted') {
      haptics.playFeedback('light');
      setProblem(null);
      void recordQuestion();
    } else {
      // The user has to let go to answer the system's prompt, so this press records nothing.
      setProblem('permissionRequested');
      permission.requestPermission();
    }
  }

  function endRecording(decision: RecordingDecision): void {
    sessionRef.current?.endRecording(decision);
  }

  // A recorder cannot be stopped once its screen has unmounted, so going back only cancels.
  usePreventRemove(isRecording, () => endRecording('cancel'));

  return {
    isDenied: permission.status === 'denied',
    openSettings: permission.openSettings,
    isRecording,
    liveText,
    getLevel,
    startRecording,
    endRecording,
    problem: permission.status === 'granted' ? problem : null,
    clearProblem: () => setProblem(null),
  };
}
