import re
from datetime import datetime
from textwrap import dedent

import pytest

from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.line import Line
from inkhop_api.extraction.parsing import parse_lines
from inkhop_api.extraction.reply import build_reply
from inkhop_api.extraction.schemas import BoundingBox

PAGE_SIZE = 4000
CHARACTER_WIDTH = 10
LINE_HEIGHT = 20
LINE_GAP = 6
SCALES_BY_PREFIX = {"# ": 2.5, "## ": 1.5}


@pytest.fixture(scope="session")
def build_lines():
    """Lay out text in a monospaced font.

    Two or more spaces separate the lines of a row. "# " and "## " enlarge a row.
    """

    def _build_lines(text, confidence=None):
        lines, top = [], 0
        for row_text in dedent(text).strip("\n").split("\n"):
            prefix = re.match(r"(##? )?", row_text)[0]
            scale = SCALES_BY_PREFIX.get(prefix, 1)
            bottom = top + LINE_HEIGHT * scale
            for match in re.finditer(r"\S+( \S+)*", row_text.removeprefix(prefix)):
                left, right = (index * CHARACTER_WIDTH * scale for index in match.span())
                region = BoundingBox(
                    x=left / PAGE_SIZE,
                    y=top / PAGE_SIZE,
                    width=(right - left) / PAGE_SIZE,
                    height=(bottom - top) / PAGE_SIZE,
                )
                lines.append(Line(match[0], left, top, right, bottom, region, confidence))
            top = bottom + LINE_GAP
        return lines

    return _build_lines


@pytest.fixture(scope="session")
def extract_text(build_lines):
    """Return the JSON reply for a photo that shows `text`, laid out by `build_lines`."""

    def _extract_text(
        text,
        kind=None,
        *,
        captured_at="2027-01-09T12:00:00",
        locale="en-US",
        home_currency=None,
        confidence=None,
    ):
        context = CaptureContext(datetime.fromisoformat(captured_at), locale, home_currency)
        raw_extraction = parse_lines(build_lines(text, confidence), context, kind)
        return build_reply(raw_extraction, context).model_dump(mode="json", by_alias=True)

    return _extract_text
