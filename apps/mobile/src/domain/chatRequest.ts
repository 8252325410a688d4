import type { ChatRequest } from '@/api/generated';
import { API_LIMITS } from '@/api/generated/constants.gen';
import type { Capture } from './capture';
import type { ChatMessage, Exchange } from './chatMessage';
import { getCardFields } from './fields/cardValues';
import { hasField } from './kinds/kindDefinitions';
import { createPasswordRedactor } from './passwordRedaction';

/** Even, so that the history starts with a question. */
const MAX_TURN_COUNT = 12;

function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}

/** Leaves out unanswered questions, because a model's chat template needs alternating roles. */
function listRecentTurns(exchanges: Exchange[]): ChatMessage[] {
  return exchanges
    .flatMap(({ question, answer }) => (answer ? [question, answer] : []))
    .slice(-MAX_TURN_COUNT);
}

/** The request has the card's edited fields, and no Wi-Fi password in any of its parts. */
export function buildChatRequest(
  capture: Capture,
  question: string,
  earlierExchanges: Exchange[],
): ChatRequest {
  const redactPasswords = createPasswordRedactor(capture);
  const fieldsJson = JSON.stringify(
    { ...getCardFields(capture), password: undefined },
    (_key, value: unknown) => (typeof value === 'string' ? redactPasswords(value) : value),
  );
  // A router's sticker also shows secrets that are in no field, such as its admin password.
  const recognizedText = hasField(capture.kind, 'password')
    ? ''
    : redactPasswords(capture.recognizedText);

  return {
    captureId: capture.id,
    kind: capture.kind,
    fields: JSON.parse(fieldsJson),
    question: truncateText(redactPasswords(question), API_LIMITS.maxQuestionLength),
    recognizedText: truncateText(recognizedText, API_LIMITS.maxRecognizedTextLength),
    history: listRecentTurns(earlierExchanges).map(({ role, text }) => ({
      role,
      text: truncateText(redactPasswords(text), API_LIMITS.maxTurnLength),
    })),
  };
}
