import type { ReactNode } from 'react';

import type { CaptureKind } from '@/api/generated';
import { Pill } from '@/components/Pill';
import { OnTint } from '@/components/TintView';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { normalizeSearchText } from '@/domain/searchText';
import { getKindText } from '@/i18n/kindText';
import type { ChatThread } from '@/state/useChatThread';
import { getKindAppearance } from '@/theme/kindAppearance';
import { useColors } from '@/theme/useColors';

function normalizeQuestion(text: string): string {
  return normalizeSearchText(text).replace(/\W/g, '');
}

type SuggestionsProps = { kind: CaptureKind; thread: ChatThread };

/** One pill for each of the kind's suggested questions that has not been asked yet. */
export function Suggestions({ kind, thread }: SuggestionsProps): ReactNode {
  const handleSaveError = useSaveErrorHandler();
  const { tone } = getKindAppearance(kind);
  const backgroundColor = useColors().tones[tone].tint;
  const askedQuestions = (thread.exchanges ?? []).map(({ question }) =>
    normalizeQuestion(question.text),
  );

  return getKindText(kind)
    .chatSuggestions.filter((text) => !askedQuestions.includes(normalizeQuestion(text)))
    .map((text) => (
      <OnTint key={text}>
        <Pill
          label={text}
          labelColor={tone}
          variant="plain"
          size="chip"
          disabled={!thread.canSend}
          onPress={() => void thread.sendQuestion({ text, isSpoken: false }).catch(handleSaveError)}
          style={{ backgroundColor }}
        />
      </OnTint>
    ));
}
