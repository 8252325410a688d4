"""Answers about a capture from a language model."""

from bisect import bisect
from itertools import accumulate
from typing import Annotated, Literal

from anyio import to_thread
from pydantic import Field, StringConstraints, WithJsonSchema

from inkhop_api.chat.actions import (
    PURPOSES,
    create_card_action,
    create_timed_action,
    describe_action,
)
from inkhop_api.chat.capture import Capture
from inkhop_api.chat.replies import decline_question, quote_sentences
from inkhop_api.chat.schemas import ChatAction, ChatActionType, ChatReply, ChatRequest
from inkhop_api.chat.sentences import Sentence
from inkhop_api.chat.values import parse_local_time, parse_text
from inkhop_api.model_server.client import ModelClient
from inkhop_api.schemas import ApiModel

MAX_TOKENS = 1024
MAX_QUOTE_COUNT = 5
INSTRUCTIONS = """\
Answer `question`, which is about a photo. `fields` holds the photo's details as the user \
corrected them, so it outranks `recognizedText`. `history` holds the earlier turns, and \
`localTime` is the present.
- Answer briefly, in the language of the question, in plain paragraphs and "- " bullets.
- If the photo does not hold the answer, say so and set `isAnswered` to false. Do not guess.
- Sort dishes for a diet into likely, not suitable, and ask the staff.
- Never promise that a dish is free of an allergen.
- Never give a dose that the label does not print.
- Copy the sentences of `recognizedText` that the answer rests on into `quotes`, not into `answer`.
- List the keys of `fields` that it rests on in `sourceFields`.
- You cannot do anything, so never say that something was done. If the user asks for an action, \
name it in `requestedAction`; otherwise that is "none".
- For an event or a reminder that `fields` does not describe, give `actionTitle`, and \
`actionStart` as YYYY-MM-DD or YYYY-MM-DDTHH:MM."""


class Answer(ApiModel):
    answer: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]
    is_answered: bool = True
    quotes: list[str] = Field(default_factory=list)
    source_fields: list[str] = Field(default_factory=list)
    # Model servers accept no union, so the schema is one enum.
    requested_action: Annotated[
        ChatActionType | Literal["none"],
        WithJsonSchema({"type": "string", "enum": ["none", *PURPOSES]}),
    ] = "none"
    action_title: str | None = None
    action_start: str | None = None


class ModelChatEngine:
    def __init__(self, client: ModelClient) -> None:
        self._client = client

    async def answer_question(self, request: ChatRequest) -> ChatReply:
        reply = await self._client.generate_reply(
            Answer,
            instructions=INSTRUCTIONS,
            data=request.model_dump(by_alias=True, exclude={"capture_id"}),
            max_tokens=MAX_TOKENS,
        )
        return await to_thread.run_sync(verify_answer, reply, Capture(request))


def verify_answer(answer: Answer, capture: Capture) -> ChatReply:
    """Keep only the sources and the action that `capture` supports."""
    if answer.requested_action != "none":
        # The model's own wording could claim that the action was done.
        if not (action := create_action(answer.requested_action, answer, capture)):
            return decline_question("the details for that")
        return ChatReply(answer=describe_action(action, capture.locale), action=action)
    reply = quote_sentences(find_quoted_sentences(answer.quotes, capture), answer.answer)
    reply.is_answered = answer.is_answered
    reply.source_fields = [
        name for name, value in capture.fields.items() if value and name in answer.source_fields
    ]
    return reply


def create_action(
    action_type: ChatActionType, answer: Answer, capture: Capture
) -> ChatAction | None:
    start = parse_local_time(answer.action_start)
    if not start or action_type not in ("createEvent", "createReminder"):
        return create_card_action(action_type, capture)
    clock = start.time() if ":" in parse_text(answer.action_start) else None
    return create_timed_action(action_type, answer.action_title, start.date(), clock)


def find_quoted_sentences(quotes: list[str], capture: Capture) -> list[Sentence]:
    """Return the whole printed sentences that each quote overlaps. Other quotes are dropped."""
    if not quotes:
        return []
    sentences = [sentence for sentence in capture.sentences if not sentence.field_name]
    text = " ".join(sentence.text for sentence in sentences)
    ends = list(accumulate(len(sentence.text) + 1 for sentence in sentences))
    quoted_sentences = []
    for quote in filter(None, map(parse_text, quotes[:MAX_QUOTE_COUNT])):
        if (start := text.find(quote)) >= 0:
            quoted_sentences += sentences[
                bisect(ends, start) : bisect(ends, start + len(quote)) + 1
            ]
    return quoted_sentences
