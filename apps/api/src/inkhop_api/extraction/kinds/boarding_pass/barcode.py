"""An IATA bar-coded boarding pass (BCBP, Resolution 792)."""

import re
from calendar import isleap
from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import cast

from inkhop_api.extraction.dates.resolution import list_adjacent_years, select_nearest_date
from inkhop_api.extraction.dates.schedule import add_days
from inkhop_api.extraction.engine import CaptureContext
from inkhop_api.extraction.field_values import (
    FieldValue,
    FieldValues,
    get_value,
    prefer_encoded_values,
)
from inkhop_api.extraction.kinds.boarding_pass.passenger import format_passenger_name
from inkhop_api.extraction.kinds.boarding_pass.route import describe_flight, infer_time_zone
from inkhop_api.extraction.tickets.stops import Route
from inkhop_api.extraction.vocabulary import COMMON_VOCABULARY

HEADER_PATTERN = re.compile(r"\s*M[1-9](?P<passenger>.{20}).")
# Airlines pad numbers with spaces on either side, and some omit the fields after the flight.
LEG_PATTERN = re.compile(
    r"""(?P<booking_reference>.{7}) (?P<origin>[A-Z]{3}) (?P<destination>[A-Z]{3})
    (?P<carrier>[A-Z0-9 ]{3}) (?P<flight>(?=[ ]{0,4}[0-9])[A-Z0-9 ]{1,5})
    (?P<day_of_year>[0-9 ]{0,3}) (?P<cabin>.?) (?P<seat>.{0,4}) (?P<sequence_and_status>.{0,6})
    (?P<extension_length>.{0,2})""",
    re.VERBOSE,
)
# The first leg's extension holds the last digit of the year of issue, and the day of that year.
ISSUE_DATE_PATTERN = re.compile(
    r">.(?!0[0-6])[0-9A-F]{2}.{3}(?P<year_digit>[0-9])(?P<day_of_year>[0-9]{3})"
)
# Passengers without a seat have a status such as "GATE" or "INF" in the seat field.
SEAT_PATTERN = re.compile(r"[1-9][0-9]*[A-Z]")
IDENTIFYING_FIELDS = ("flight_number", "origin", "destination", "origin_city", "seat")
DATE_TIME_FIELDS = ("start", "end", "boarding_time")
DECADE_YEAR_COUNT = 10
# An older date of issue may instead have a filler in place of its year.
MAX_CERTAIN_AGE = timedelta(days=2 * 365)


@dataclass(frozen=True)
class Leg:
    field_values: FieldValues
    day: date | None
    # False if the barcode has no date of issue, so that `day` is in the year nearest the capture.
    has_year: bool
    is_year_uncertain: bool
    has_truncated_name: bool


def parse_bcbp(payload: str, context: CaptureContext) -> FieldValues | None:
    """Return the legs, of which `merge_bcbp` selects one. Those already flown come last."""
    header = HEADER_PATTERN.match(payload)
    if not header or not (matches := list(match_legs(payload, header.end()))):
        return None
    today = context.captured_at.date()
    issue_date = read_issue_date(payload[matches[0].end() :], today)
    has_truncated_name = not header["passenger"].endswith(" ")
    passenger = FieldValue(format_passenger_name(header["passenger"]), (), has_truncated_name)
    legs = [
        Leg(
            {**describe_leg(match), "passenger": passenger},
            resolve_flight_day(match["day_of_year"], issue_date, today),
            has_year=issue_date is not None,
            is_year_uncertain=today - (issue_date or today) > MAX_CERTAIN_AGE,
            has_truncated_name=has_truncated_name,
        )
        for match in matches
    ]
    return {"legs": FieldValue(sorted(legs, key=lambda leg: (leg.day or today) < today))}


def match_legs(payload: str, offset: int) -> Iterator[re.Match[str]]:
    with suppress(ValueError):
        while match := LEG_PATTERN.match(payload, offset):
            yield match
            offset = match.end() + abs(int(match["extension_length"], 16))


def describe_leg(match: re.Match[str]) -> FieldValues:
    flight_number = match["carrier"].strip() + match["flight"].strip().lstrip("0")
    route = Route(FieldValue(match["origin"]), FieldValue(match["destination"]))
    seat = SEAT_PATTERN.search(match["seat"])
    return {
        **describe_flight(FieldValue(flight_number), route),
        "time_zone": infer_time_zone(route.origin, COMMON_VOCABULARY),
        "destination_time_zone": infer_time_zone(route.destination, COMMON_VOCABULARY),
        "seat": FieldValue(seat and seat[0]),
        "booking_reference": FieldValue(match["booking_reference"].strip()),
    }


def list_dates(day_of_year: int, years: Iterable[int]) -> list[date]:
    return [
        date(year, 1, 1) + timedelta(days=day_of_year - 1)
        for year in years
        if 1 <= day_of_year <= 365 + isleap(year)
    ]


def read_issue_date(extension: str, today: date) -> date | None:
    """Return the latest date that fits. The airport's date may be a day ahead of `today`."""
    if not (match := ISSUE_DATE_PATTERN.match(extension)):
        return None
    latest_date = add_days(today, 1)
    years = range(max(latest_date.year - DECADE_YEAR_COUNT + 1, 1), latest_date.year + 1)
    matching_years = [year for year in years if str(year).endswith(match["year_digit"])]
    dates = list_dates(int(match["day_of_year"]), matching_years)
    return next((day for day in dates if day <= latest_date), None)


def resolve_flight_day(padded_day: str, issue_date: date | None, today: date) -> date | None:
    day_of_year = int(padded_day.replace(" ", "") or 0)
    dates = list_dates(day_of_year, list_adjacent_years(issue_date or today))
    if issue_date:
        return next((day for day in dates if day >= add_days(issue_date, -1)), None)
    return select_nearest_date(dates, today, "future") if dates else None


def merge_bcbp(encoded: FieldValues, printed: FieldValues) -> FieldValues:
    """Every pass of a trip may encode all of its legs, so the print selects the leg."""
    legs = cast("list[Leg]", get_value(encoded, "legs"))
    leg = max(legs, key=lambda leg: count_matching_fields(leg.field_values, printed))
    merged = {**prefer_encoded_values(leg.field_values, printed), **merge_times(leg, printed)}
    if leg.has_truncated_name and get_value(printed, "passenger"):
        merged["passenger"] = printed["passenger"]
    return merged


def count_matching_fields(encoded: FieldValues, printed: FieldValues) -> int:
    values = ((get_value(encoded, name), get_value(printed, name)) for name in IDENTIFYING_FIELDS)
    return sum(bool(first) and first == second for first, second in values)


def merge_times(leg: Leg, printed: FieldValues) -> FieldValues:
    """Return the printed times on the encoded day. A printed year outranks an assumed one."""
    printed_start = get_value(printed, "start")
    if not leg.day:
        return {}
    if not isinstance(printed_start, datetime):
        return {
            "start": FieldValue(datetime.combine(leg.day, time.min), (), leg.is_year_uncertain),
            "all_day": FieldValue(True),
        }
    is_same_day_of_year = f"{leg.day:%j}" == f"{printed_start:%j}"
    if leg.day == printed_start.date() or (is_same_day_of_year and not leg.has_year):
        return {}
    day_count = (leg.day - printed_start.date()).days
    return {
        name: move_date_time(field_value, day_count, is_guess=leg.is_year_uncertain)
        for name in DATE_TIME_FIELDS
        if isinstance(field_value := printed.get(name), FieldValue)
    }


def move_date_time(
    field_value: FieldValue[object], day_count: int, *, is_guess: bool
) -> FieldValue[object] | None:
    if not isinstance(value := field_value.value, datetime):
        return None
    moved_value = datetime.combine(add_days(value.date(), day_count), value.time())
    return FieldValue(moved_value, field_value.lines, field_value.is_uncertain or is_guess)
