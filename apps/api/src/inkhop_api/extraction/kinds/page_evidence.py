"""The evidence that several kinds weigh: a page's length, dates, prices and contact details."""

import re

from inkhop_api.extraction.dates.event_days import EventDayReader
from inkhop_api.extraction.dates.relative_days import find_relative_days
from inkhop_api.extraction.dates.time_spans import find_times
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import is_poorly_read
from inkhop_api.extraction.layout.page import Layout
from inkhop_api.extraction.layout.screenshots import remove_status_bar
from inkhop_api.extraction.ranking import Evidence, scale_count
from inkhop_api.extraction.values.addresses import is_address
from inkhop_api.extraction.values.web_addresses import find_emails, find_websites

MAX_LETTER_COUNTS = {"has_no_legible_text": 2, "has_few_letters": 60, "is_short": 250}
MIN_DISPLAY_TEXT_SIZE = 2
UPCOMING_DAY_OFFSETS = range(1, 300)

NUMBER_COLUMN_PATTERN = re.compile(r"(?m) [0-9]{1,3}(?:[.,][0-9]{2,3})?$")
PHONE_PATTERN = re.compile(
    r"[+(][0-9][0-9 ().-]{7,18}[0-9]|\b[0-9]{2,5}([ .-][0-9]{3,4}){2}\b"
    # National numbers in pairs of digits: "04 55 50 01 42", "030 / 555 01 42".
    r"|\b0[0-9]([ .][0-9]{2}){4}\b|\b0[0-9]{2,4}[ /-]{1,3}[0-9]{2,4}([ -][0-9]{2}){2,3}\b"
)


def collect_page_evidence(layout: Layout, context: CaptureContext) -> Evidence:
    text = layout.folded_text
    letter_count = sum(line.letter_count for line in layout.lines)
    priced_row_count = sum(
        any(amount.is_formatted_as_money for amount in row.amounts) for row in layout.rows
    )
    largest_text_size = max(map(layout.get_relative_text_size, layout.lines))
    return {
        **{name: letter_count <= max_count for name, max_count in MAX_LETTER_COUNTS.items()},
        "has_trademark_sign": "®" in text,
        "is_upper_case": layout.text.isupper(),
        "is_poorly_read": is_poorly_read(layout.lines),
        "has_display_text": largest_text_size >= MIN_DISPLAY_TEXT_SIZE,
        "priced_rows": scale_count(priced_row_count),
        "number_column_share": len(NUMBER_COLUMN_PATTERN.findall(text)) / len(layout.rows),
        "has_phone": bool(PHONE_PATTERN.search(text)),
        "has_email": bool(find_emails(text)),
        "has_website": bool(find_websites(text)),
        "has_address": any(is_address(line.folded_text) for line in layout.lines),
        **collect_date_evidence(layout, context),
    }


def collect_date_evidence(layout: Layout, context: CaptureContext) -> Evidence:
    text = remove_status_bar(layout).folded_text
    today = context.captured_at.date()
    time_count = sum(not span.is_bare_number for span in find_times(text, layout.vocabulary))
    # A date may be split over two rows.
    days = {
        item.first_day
        for item in EventDayReader(layout, context).find_days(text.replace("\n", " "))
        if time_count or not item.first_span.may_be_fraction
    }
    upcoming_day_count = sum((day - today).days in UPCOMING_DAY_OFFSETS for day in days)
    return {
        "has_date": bool(days),
        "has_upcoming_date": upcoming_day_count > 0,
        "further_upcoming_dates": scale_count(max(upcoming_day_count - 1, 0)),
        "has_time": time_count > 0,
        "further_times": scale_count(max(time_count - 1, 0)),
        # Opening hours name several weekdays.
        "has_one_weekday": len(find_relative_days(text, layout.vocabulary, today)) == 1,
    }
