"""A barcode's fields outrank the printed text, which fills what the barcode lacks."""

from inkhop_api.extraction.field_values import FieldValues, get_value

EVENT_TIME_FIELDS = ("start", "end", "all_day")


def prefer_encoded_values(encoded: FieldValues, printed: FieldValues) -> FieldValues:
    return {**printed, **{name: encoded[name] for name in encoded if get_value(encoded, name)}}


def replace_event_times(field_values: FieldValues, source: FieldValues) -> FieldValues:
    """Take start, end and all_day from `source` alone, so that they agree with each other."""
    return {**field_values, **{name: source.get(name) for name in EVENT_TIME_FIELDS}}
