"""Replies that quote the photo, and replies that decline."""

from collections.abc import Sequence

from inkhop_api.chat.formatting import end_sentence, join_paragraphs
from inkhop_api.chat.schemas import ChatAction, ChatReply
from inkhop_api.chat.sentences import Sentence


def quote_sentences(
    sentences: Sequence[Sentence],
    introduction: str | None = None,
    *,
    advice: str | None = None,
    action: ChatAction | None = None,
) -> ChatReply:
    """A sentence that only a field holds is shown without quotation marks."""
    quotes = [sentence.text for sentence in sentences if not sentence.field_name]
    paragraphs = [introduction or ("The photo says:" if quotes else "The card says:")]
    for sentence in dict.fromkeys(sentences):
        paragraphs.append(
            end_sentence(sentence.text) if sentence.field_name else f"“{sentence.text}”"
        )
        if sentence.translation:
            paragraphs.append(end_sentence(f"In English: {sentence.translation}"))
    field_names = (sentence.field_name for sentence in sentences if sentence.field_name)
    return ChatReply(
        answer=join_paragraphs(*paragraphs, advice),
        quotes=list(dict.fromkeys(quotes)),
        source_fields=list(dict.fromkeys(field_names)),
        action=action,
    )


def decline_question(
    subject: str = "that", advice: str | None = None, action: ChatAction | None = None
) -> ChatReply:
    answer = join_paragraphs(f"I couldn't find {subject} in the photo.", advice)
    return ChatReply(answer=answer, is_answered=False, action=action)
