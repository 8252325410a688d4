"""Field values before normalization, with the lines that they were read from."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Generic, Self, TypeVar

from inkhop_api.extraction.line import Line

MIN_RELIABLE_CONFIDENCE = 0.85
MAX_POORLY_READ_SHARE = 0.25

ValueT = TypeVar("ValueT")
ResultT = TypeVar("ResultT")
ValueT_co = TypeVar("ValueT_co", covariant=True)


@dataclass(frozen=True)
class FieldValue(Generic[ValueT_co]):
    value: ValueT_co
    lines: Sequence[Line] = ()
    is_uncertain: bool = False
    # Other readings, most plausible first. A field whose value is None may have some too.
    alternatives: Sequence[ValueT_co] = ()

    def flag_if(self, is_uncertain: bool) -> Self:
        """Return a copy that is also uncertain if `is_uncertain`, which other fields decide."""
        return replace(self, is_uncertain=self.is_uncertain or is_uncertain)


# Keyed by the snake_case field names of the kind's model. A list field has a value per entry.
FieldValues = Mapping[str, FieldValue[object] | Sequence[FieldValue[object]] | None]


def create_field_value(
    value: ValueT, lines: Sequence[Line], *, is_uncertain: bool = False
) -> FieldValue[ValueT]:
    """Return `value`, which is also uncertain if one of `lines` is poorly read."""
    return FieldValue(value, lines, is_uncertain or any(map(has_low_confidence, lines)))


def create_text_value(text: str, lines: Sequence[Line]) -> FieldValue[str]:
    """Return a text of many lines, which one poorly read line does not make uncertain."""
    return FieldValue(text, lines, is_poorly_read(lines))


def convert_value(
    field_value: FieldValue[ValueT | None], convert: Callable[[ValueT], ResultT]
) -> FieldValue[ResultT | None]:
    """Return `field_value` with `convert` applied to its value and its alternatives."""
    value = None if field_value.value is None else convert(field_value.value)
    alternatives = [convert(item) for item in field_value.alternatives if item is not None]
    return FieldValue(value, field_value.lines, field_value.is_uncertain, alternatives)


def get_value(field_values: FieldValues, name: str) -> object:
    """Return the value of the field `name`, the entries of a list field, or None."""
    field_value = field_values.get(name)
    return field_value.value if isinstance(field_value, FieldValue) else field_value


def has_low_confidence(line: Line) -> bool:
    return line.confidence is not None and line.confidence < MIN_RELIABLE_CONFIDENCE


def is_poorly_read(lines: Sequence[Line]) -> bool:
    """Return whether a large share of the characters of `lines` have a low confidence."""
    poorly_read_length = sum(len(line.text) for line in lines if has_low_confidence(line))
    return poorly_read_length > MAX_POORLY_READ_SHARE * sum(len(line.text) for line in lines)


def prefer_encoded_values(encoded: FieldValues, printed: FieldValues) -> FieldValues:
    """A barcode's fields outrank the printed text, which fills what the barcode lacks."""
    return {**printed, **{name: encoded[name] for name in encoded if get_value(encoded, name)}}
