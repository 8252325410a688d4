import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaptureKind } from '@/api/generated';
import { Pill } from '@/components/Pill';
import { useSaveErrorHandler } from '@/components/toast/useSaveErrorHandler';
import { normalizeSearchText } from '@/domain/searchText';
import type { ChatThread } from '@/state/useChatThread';
import { kindAppearance } from '@/theme/kindAppearance';
import { useColors } from '@/theme/useColors';

function normalizeQuestion(text: string): string {
  return normalizeSearchText(text).replace(/\W/g, '');
}

type SuggestionsProps = { kind: CaptureKind; thread: ChatThread };

/** One pill for each of the kind's suggested questions that has not been asked yet. */
export function Suggestions({ kind, thread }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const handleSaveError = useSaveErrorHandler();
  const { tone } = kindAppearance[kind];
  const backgroundColor = useColors().tones[tone].tint;
  const suggestions: readonly string[] = t(`chat.suggestions.${kind}`, { returnObjects: true });
  const askedQuestions = (thread.messages ?? [])
    .filter(({ role }) => role === 'user')
    .map(({ text }) => normalizeQuestion(text));

  return suggestions
    .filter((text) => !askedQuestions.includes(normalizeQuestion(text)))
    .map((text) => (
      <Pill
        key={text}
        label={text}
        labelColor={tone}
        variant="plain"
        size="chip"
        disabled={!thread.canSend}
        onPress={() => void thread.sendQuestion({ text, isSpoken: false }).catch(handleSaveError)}
        style={{ backgroundColor }}
      />
    ));
}
