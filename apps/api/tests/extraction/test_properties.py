"""Any text lines, with any hint and context, give a valid reply in bounded time."""

from datetime import datetime, timedelta
from time import process_time
from typing import get_args

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.layout.text_lines import convert_text_lines
from inkhop_api.extraction.parsing import parse_lines
from inkhop_api.extraction.reply import build_reply
from inkhop_api.extraction.schemas import (
    MAX_TEXT_LINE_COUNT,
    MAX_TEXT_LINE_LENGTH,
    BoundingBox,
    TextLine,
)
from inkhop_api.language_detection import load_keyword_tokens

KIND_HINTS = (None, *get_args(CaptureKind.__value__))
# Far above any real timing: it catches only quadratic or exponential work.
MAX_CPU_SECONDS = 10

tokens = st.one_of(
    st.sampled_from(sorted(load_keyword_tokens("en"))),
    st.sampled_from(["TOTAL", "Cash", "VAT", "合計", "•", "1.", "(", ")", "&", "€", "KWD", "Dec"]),
    st.from_regex(r"[-$¥]?[0-9]{1,4}([-.,:/][0-9]{1,4}){0,3}[%k-]?", fullmatch=True),
    st.text(max_size=6),
)
fractions = st.one_of(st.integers(0, 20).map(lambda step: step / 20), st.floats(0, 1))
text_lines = st.builds(
    TextLine,
    text=st.lists(tokens, min_size=1, max_size=6).map(" ".join).filter(str.strip),
    bounding_box=st.builds(
        BoundingBox, x=fractions, y=fractions, width=fractions, height=st.just(0.04) | fractions
    ),
    confidence=st.none() | fractions,
)
contexts = st.builds(
    CaptureContext,
    captured_at=st.datetimes(),
    locale=st.sampled_from(["en-US", "de_CH", "zh-Hant-TW", "ar-KW", "en-AQ", "es-419"])
    | st.from_regex(r"[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8}){0,3}", fullmatch=True),
    home_currency=st.none() | st.from_regex(r"[A-Z]{3}", fullmatch=True),
)


def extract_reply(lines, context, kind_hint):
    raw_extraction = parse_lines(convert_text_lines(lines, (1200, 1600)), context, kind_hint)
    reply = build_reply(raw_extraction, context)
    return reply.model_validate_json(reply.model_dump_json(by_alias=True))


@settings(
    derandomize=True,
    max_examples=60,
    deadline=timedelta(seconds=MAX_CPU_SECONDS),
    suppress_health_check=[HealthCheck.too_slow],
)
@given(lines=st.lists(text_lines, min_size=1, max_size=12), context=contexts)
def test_any_lines_give_a_valid_reply_of_the_hinted_kind(lines, context):
    for kind_hint in KIND_HINTS:
        assert kind_hint in (None, extract_reply(lines, context, kind_hint).kind)


@pytest.mark.parametrize("kind_hint", KIND_HINTS)
@pytest.mark.parametrize("pattern", ["Total 12.50 14 May 7pm a@b.co Tel: ", "1", "1.a (-"])
def test_the_largest_request_takes_bounded_time(kind_hint, pattern):
    text = (pattern * MAX_TEXT_LINE_LENGTH)[:MAX_TEXT_LINE_LENGTH]
    height = 1 / MAX_TEXT_LINE_COUNT
    lines = [
        TextLine(text=text, bounding_box=BoundingBox(x=0, y=index * height, width=1, height=height))
        for index in range(MAX_TEXT_LINE_COUNT)
    ]
    start_time = process_time()

    extract_reply(lines, CaptureContext(datetime(2027, 1, 9)), kind_hint)

    assert process_time() - start_time < MAX_CPU_SECONDS
