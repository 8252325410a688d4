"""The printed forms of a date, as patterns over folded text."""

import re

from inkhop_api.extraction.dates.vocabulary import (
    LEADING_MONTH_NUMBERS,
    MONTH_NUMBERS,
    RANGE_CONNECTOR,
    WEEKDAY_NUMBERS,
    build_name_pattern,
    get_pattern,
)

# The Gregorian year that precedes year 1 of each era.
ERA_OFFSETS = {
    "令和": 2018,
    "r": 2018,
    "平成": 1988,
    "h": 1988,
    "昭和": 1925,
    "民國": 1911,
    "民国": 1911,
}

ERA = build_name_pattern(ERA_OFFSETS)
DAY = r"(?:3[01]|[12][0-9]|0?[1-9])"
MONTH = r"(?:1[0-2]|0?[1-9])"
MONTH_NAME = build_name_pattern(MONTH_NUMBERS)
FULL_YEAR = r"(?:19|20)[0-9]{2}"
ORDINAL = rf"(?:\.| ?{get_pattern('ordinal_suffixes')})?"
SEPARATOR = rf"[ ,./|·•-]{{0,3}}(?:{get_pattern('date_connectors')} )?"
NUMBER_START = r"(?<![0-9$€£¥#])(?<![0-9][.:/])"
# OCR often drops the space between a date and the time that follows it.
NUMBER_END = r"(?:(?![0-9])|(?=[0-9]{2}:[0-9]{2}))"
CLOCK_UNIT = rf" ?(?:[ap]\.?m\b|{get_pattern('suffixes_24_hour')})"
NOT_A_TIME = rf"(?![0-9]|[:.][0-9]{{2}}(?![0-9])|{CLOCK_UNIT})"
NOT_A_TIME_RANGE = rf"(?!{RANGE_CONNECTOR}[0-9]{{1,2}}{CLOCK_UNIT})"
WEEKDAY = rf"(?P<weekday>{build_name_pattern(WEEKDAY_NUMBERS)})"

# Where two patterns match the same text, the earlier one wins.
DATE_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        # 2027年5月14日, 令和9年5月14日, 5月14日
        rf"(?:(?P<era>{ERA})? ?(?P<year>[0-9]{{1,4}}|元) ?年 ?)?"
        rf"(?<![0-9])(?P<month>{MONTH}) ?月 ?(?P<day>{DAY})(?: ?[日号]|(?![0-9]))",
        # R9.5.14
        rf"(?P<era>{ERA})(?P<year>[0-9]{{1,3}})[./](?P<month>{MONTH})[./](?P<day>{DAY})(?![0-9])",
        # 2027-05-14
        rf"(?<![0-9])(?P<year>{FULL_YEAR}) ?[-/.年] ?(?P<month>{MONTH}) ?[-/.] ?(?P<day>{DAY})"
        rf"{NUMBER_END}",
        # 14.-16.05.2027
        rf"{NUMBER_START}(?P<first_day>{DAY})\.{RANGE_CONNECTOR}(?P<day>{DAY})\.(?P<month>{MONTH})\."
        rf"(?P<year>{FULL_YEAR}|[0-9]{{2}})?",
        # 14/05/2027, 5-14-27
        rf"{NUMBER_START}(?<![0-9]-)(?P<first>{DAY}) ?(?P<separator>[-/.|·•]) ?(?P<second>{DAY})"
        rf" ?(?P=separator)(?: ?(?={FULL_YEAR}))?(?P<year>{FULL_YEAR}|[0-9]{{2}}){NUMBER_END}"
        r"(?![-/.][0-9]{2}(?![0-9]*[:/.]))",
        # 14 05 2027
        rf"(?<![0-9] ){NUMBER_START}(?P<first>[0-3][0-9]) (?P<second>[0-3][0-9])"
        r" (?P<year>20[0-9]{2})(?![0-9])",
        # 14 May 2027, 14-16 de mayo, 14MAY27;
        # not the "5 May" of "Room 5 May 14th" or the "30-May" of "April 30-May 2"
        rf"{NUMBER_START}(?:(?P<first_day>{DAY}){ORDINAL}{RANGE_CONNECTOR})?(?P<day>{DAY}){ORDINAL}"
        rf"(?! ?- ?{MONTH_NAME}\.? {DAY}{NOT_A_TIME}){SEPARATOR}(?P<month>{MONTH_NAME})"
        rf"(?! {DAY}(?:{get_pattern('ordinal_suffixes')}|,? {FULL_YEAR}))"
        rf"(?:(?:{SEPARATOR}(?={FULL_YEAR})|\.?[ /-]?'?)"
        rf"(?P<year>{FULL_YEAR}{NUMBER_END}|[0-9]{{2}}{NOT_A_TIME}{NOT_A_TIME_RANGE}))?",
        # May 14, 2027; May 14-16
        rf"(?P<month>{build_name_pattern(LEADING_MONTH_NUMBERS)})[ ./-]{{0,2}}(?P<day>{DAY})"
        rf"{NOT_A_TIME}{ORDINAL}(?:{RANGE_CONNECTOR}(?P<last_day>{DAY}){NOT_A_TIME}"
        rf"{NOT_A_TIME_RANGE}{ORDINAL})?"
        rf"(?:{SEPARATOR}'?(?P<year>{FULL_YEAR}|(?<=')[0-9]{{2}}){NUMBER_END})?",
        # 5/14, 14.5.
        rf"{NUMBER_START}(?P<first>{DAY})(?:/|\.(?={MONTH}\.))(?P<second>{DAY})(?![./]?[0-9])",
        # Sat 14.05, unless it is a time as in "Sat 7.10pm"
        rf"{WEEKDAY}[ .,]{{1,2}}(?P<first>{DAY})\.(?P<second>0[1-9]|1[0-2]){NOT_A_TIME}",
        # 5.14 (金)
        rf"{NUMBER_START}(?P<first>{DAY})\.(?P<second>{DAY})(?= ?[(\[]{WEEKDAY})",
    )
]
LEADING_WEEKDAY_PATTERN = re.compile(rf"{WEEKDAY}[ .,|·•-]{{0,3}}$")
TRAILING_WEEKDAY_PATTERN = re.compile(rf"[ .,(\[]{{0,2}}{WEEKDAY}")
