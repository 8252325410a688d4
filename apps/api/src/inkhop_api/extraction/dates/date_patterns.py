"""The printed forms of a date, as templates for `Vocabulary.compile_template`."""

# The Gregorian year that precedes year 1 of each era.
ERA_OFFSETS = {"令和": 2018, "r": 2018, "平成": 1988, "h": 1988, "昭和": 1925}

RANGE_CONNECTOR = " ?(?:[-‐―ー~〜→▶►>]{1,2}|<dates.range_connectors>) ?"
LIST_CONNECTOR = " ?(?:[&+]|<dates.list_connectors>) ?"
CONNECTOR = f"(?:{RANGE_CONNECTOR}|{LIST_CONNECTOR})"
ERA = f"(?<![a-z])(?P<era>{'|'.join(ERA_OFFSETS)})"
DAY = "(?:3[01]|[12][0-9]|0?[1-9])"
MONTH = "(?:1[0-2]|0?[1-9])"
# Gregorian or Buddhist.
FULL_YEAR = "(?:19[0-9]|20[0-9]|25[4-9])[0-9]"
# OCR reads a raised "th" as quotation marks.
ORDINAL = '(?:[."”™]| ?<dates.ordinal_suffixes>)?'
SEPARATOR = r"[ ,./|·•-]{0,3}(?:<dates.date_connectors>\.? ?)?"
NUMBER_START = "(?<![0-9$€£¥#])(?<![0-9][.:/])"
# OCR often drops the space between a date and the time that follows it.
NUMBER_END = "(?:(?![0-9])|(?=[0-9]{2}:[0-9]{2}))"
CLOCK_UNIT = r" ?(?:[ap]\.?m\b|[時时点시]|<dates.suffixes_24_hour>)"
NOT_A_TIME = rf"(?![0-9]|[:.][0-9]{{2}}(?![0-9])|{CLOCK_UNIT})"
NOT_A_TIME_RANGE = rf"(?!{RANGE_CONNECTOR}[0-9]{{1,2}}(?::[0-9]{{2}})?{CLOCK_UNIT})"
# "(金)", or what OCR leaves of it.
BRACKETED_WEEKDAY = r"(?: ?\([^()0-9]{0,9}\))?"
CJK_LAST_DAY = (
    rf"(?:\.?{BRACKETED_WEEKDAY}{RANGE_CONNECTOR}(?P<last_day>{DAY})(?: ?[日号일]|(?=\.? ?\()))?"
)

# The twelfth of June
SPELLED_DATE_TEMPLATE = "(?P<day><day_name>) <dates.date_connectors> (?P<month><month>)"
# Where two patterns match the same text, the earlier one wins.
DATE_TEMPLATES = (
    # 2027年5月14日, 令和9年5月14日, 5월 14일, 5月14日(金)~16日. The lookahead only saves time.
    rf"(?=[0-9元{''.join(ERA_OFFSETS)}])(?:{ERA}? ?(?P<year>[0-9]{{1,4}}|元) ?[年년] ?)?"
    rf"(?<![0-9])(?P<month>{MONTH}) ?[月월] ?"
    rf"(?P<day>{DAY})(?: ?[日号일]|(?![0-9])){CJK_LAST_DAY}",
    # R9.5.14
    rf"{ERA}(?P<year>[0-9]{{1,2}})[./](?P<month>{MONTH})[./](?P<day>{DAY})(?![0-9])",
    # 2027-05-14, and Taiwan's 116/05/14
    rf"(?<![0-9])(?P<year>{FULL_YEAR}|(?<![./-])1[01][0-9](?=/)|(?<=民[國国])1[0-9]{{2}})"
    rf" ?[-/.年] ?(?P<month>{MONTH}) ?[-/.] ?(?P<day>{DAY}){NUMBER_END}{CJK_LAST_DAY}",
    # 14.-16.05.2027, 14-16/05/2027, 14./15.05.
    rf"{NUMBER_START}(?P<first_day>{DAY})(?:\.?{CONNECTOR}|\./)(?P<day>{DAY})[./] ?"
    rf"(?P<month>{MONTH})[./](?: ?(?={FULL_YEAR}))?(?P<year>{FULL_YEAR}|[0-9]{{2}})?",
    # 14/05/2027, 5-14-27
    rf"{NUMBER_START}(?<![0-9]-)(?P<first>{DAY}) ?(?P<separator>[-/.|·•]) ?(?P<second>{DAY})"
    rf" ?(?P=separator)(?: ?(?={FULL_YEAR}))?(?P<year>{FULL_YEAR}|[0-9]{{2}}(?! <month>))"
    rf"{NUMBER_END}(?![-/.][0-9]{{2}}(?![0-9]*[:/.]))",
    # 14 05 2027, 14.05 2027
    rf"(?<![0-9] ){NUMBER_START}(?P<first>[0-3][0-9])[ .](?P<second>[0-3][0-9])"
    r" (?P<year>20[0-9]{2})(?![0-9])",
    # 14 May 2027, 14-16 de mayo, 14./15. Mai, 7 au vendredi 10 juillet, 14MAY27;
    # not the "5 May" of "Room 5 May 14th" or the "30-May" of "April 30-May 2"
    rf"{NUMBER_START}(?:(?P<first_day>{DAY}){ORDINAL}(?:{CONNECTOR}|/)(?:<weekday>[ .,]{{0,2}})?)?"
    rf"(?P<day>{DAY}){ORDINAL}(?! ?- ?<month>\.? {DAY}{NOT_A_TIME}){SEPARATOR}(?P<month><month>)"
    rf"(?! {DAY}(?:<dates.ordinal_suffixes>|,? {FULL_YEAR}))"
    rf"(?:(?:{SEPARATOR}(?={FULL_YEAR})|\.?[ /-]?'?)(?P<year>{FULL_YEAR}{NUMBER_END}"
    rf"|[0-9]{{2}}(?!\.? ?<month>){NOT_A_TIME}{NOT_A_TIME_RANGE}))?",
    # 2027. május 14.
    rf"(?P<year>{FULL_YEAR})\. ?(?P<month><month>)\.? (?P<day>{DAY})\.",
    # May 14, 2027; May 14-16
    rf"(?P<month><leading_month>)[ ./|·•-]{{0,3}}(?:the )?(?P<day>{DAY}){NOT_A_TIME}{ORDINAL}"
    rf"(?:{CONNECTOR}(?P<last_day>{DAY}){NOT_A_TIME}{NOT_A_TIME_RANGE}{ORDINAL})?"
    rf"(?:{SEPARATOR}'?(?P<year>{FULL_YEAR}|(?<=')[0-9]{{2}}){NUMBER_END})?",
    # 5/14, 14.5., 14. 5.
    rf"{NUMBER_START}(?P<first>{DAY})(?:/|\. ?(?={MONTH}\.))(?P<second>{DAY})(?![./]?[0-9])"
    rf"{CJK_LAST_DAY}",
    # Sat 14.05, unless it is a time as in "Sat 7.10pm"
    rf"(?P<weekday><weekday>)[ .,]{{1,3}}(?P<first>{DAY})\.(?P<second>{MONTH}){NOT_A_TIME}",
    # 28.12 at 19:00
    rf"{NUMBER_START}(?P<first>{DAY})\.(?P<second>0[1-9]|1[0-2])"
    r"(?=[ ,|/·•]{1,3}(?:<dates.time_prefixes>\.? ?)?[0-9]{1,2}[:h][0-9]{2})",
    # 5.14 (金), 12. 27.(금), 5.14 Fri
    rf"{NUMBER_START}(?P<first>{DAY})\. ?(?P<second>{DAY})"
    r"(?=\.? ?(?:[(\[]|(?=[a-z]{3}))(?P<weekday><weekday>))",
)
