"""A barcode's fields outrank the printed text, which fills what the barcode lacks."""

from inkhop_api.extraction.field_values import FieldValues, get_value


def prefer_encoded_values(encoded: FieldValues, printed: FieldValues) -> FieldValues:
    return {**printed, **{name: encoded[name] for name in encoded if get_value(encoded, name)}}
