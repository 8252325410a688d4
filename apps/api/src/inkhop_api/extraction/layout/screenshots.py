"""The status bar of a phone screenshot, whose clock is not the time of an event."""

import re
from dataclasses import replace

from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.rows import Row

# A fraction of the image height.
MAX_STATUS_BAR_TOP = 0.06
MAX_STATUS_BAR_LINE_HEIGHT = 0.04

STATUS_CLOCK_PATTERN = re.compile(r"[0-9]{1,2}:[0-9]{2}(?: ?[ap]m)?.{0,4}")


def is_status_bar(row: Row) -> bool:
    return any(
        line.region.y < MAX_STATUS_BAR_TOP
        and line.region.height < MAX_STATUS_BAR_LINE_HEIGHT
        and STATUS_CLOCK_PATTERN.fullmatch(line.folded_text)
        for line in row.lines
    )


def remove_status_bar(layout: Layout) -> Layout:
    first_row, *other_rows = layout.rows
    return replace(layout, rows=other_rows) if other_rows and is_status_bar(first_row) else layout
