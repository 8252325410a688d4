"""Turns either engine's field values into a validated reply."""

import operator
from collections.abc import Sequence
from functools import reduce
from typing import Any, Literal
from zoneinfo import ZoneInfo

from pydantic import create_model
from pydantic.alias_generators import to_camel, to_pascal, to_snake
from pydantic_core import to_jsonable_python
from typing_extensions import TypeAliasType

from inkhop_api.extraction.actions import rank_actions
from inkhop_api.extraction.engine import CaptureContext, RawExtraction
from inkhop_api.extraction.field_values import FieldValue
from inkhop_api.extraction.kinds.definition import KindDefinition
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.layout.text_lines import create_text_line
from inkhop_api.extraction.line import merge_regions
from inkhop_api.extraction.normalization import normalize_field
from inkhop_api.extraction.schemas import MAX_TEXT_LINE_COUNT, ExtractionBase
from inkhop_api.extraction.values.locale_tags import get_language

MAX_ALTERNATIVE_COUNT = 3
MAX_ALTERNATIVE_KIND_COUNT = 2


def create_reply_model(kind: KindDefinition) -> type[ExtractionBase]:
    properties: dict[str, Any] = {"kind": Literal[kind.name], "fields": kind.field_model}
    model_name = f"{to_pascal(to_snake(kind.name))}Extraction"
    return create_model(model_name, __base__=ExtractionBase, **properties)


REPLY_MODELS = {name: create_reply_model(kind) for name, kind in KINDS.items()}
Extraction = TypeAliasType("Extraction", reduce(operator.or_, REPLY_MODELS.values()))  # type: ignore[valid-type]


def build_reply(raw: RawExtraction, context: CaptureContext) -> ExtractionBase:
    values, sources_by_path = normalize_field_values(raw)
    is_foreign_language = raw.source_lang not in (None, get_language(context.locale))
    is_mostly_unread = raw.reading_problem == "unsupportedScript"
    return REPLY_MODELS[raw.kind].model_validate(
        {
            "kind": raw.kind,
            "fields": values,
            "suggested_actions": rank_actions(
                raw.kind, values, is_foreign_language=is_foreign_language
            ),
            "source_lang": raw.source_lang,
            "recognized_text": raw.recognized_text,
            "uncertain_fields": [
                path
                for path, source in sources_by_path.items()
                if source.is_uncertain or (source.lines and is_mostly_unread)
            ],
            "field_regions": {
                path: merge_regions([line.region for line in source.lines])
                for path, source in sources_by_path.items()
                if source.lines
            },
            "alternatives": normalize_alternatives(raw, values),
            "alternative_kinds": raw.alternative_kinds[:MAX_ALTERNATIVE_KIND_COUNT],
            "text_lines": list(map(create_text_line, raw.lines[:MAX_TEXT_LINE_COUNT])),
            "reading_problem": raw.reading_problem,
        }
    )


def normalize_field_values(
    raw: RawExtraction,
) -> tuple[dict[str, Any], dict[str, FieldValue[object]]]:
    """Return the valid values by field name, and their sources by paths such as "emails.0"."""
    model = KINDS[raw.kind].field_model
    values: dict[str, Any] = {}
    sources_by_path: dict[str, FieldValue[object]] = {}
    for name, source in raw.field_values.items():
        if isinstance(source, Sequence):
            values[name] = []
            for entry in source:
                if normalized_entries := normalize_field(model, name, [entry.value]):
                    sources_by_path[f"{to_camel(name)}.{len(values[name])}"] = entry
                    values[name] += normalized_entries
        elif source and (value := normalize_field(model, name, source.value)) is not None:
            values[name] = value
            sources_by_path[to_camel(name)] = source

    if "end" in values and not ends_after_start(values):
        del values["end"], sources_by_path["end"]
    return values, sources_by_path


def ends_after_start(values: dict[str, Any]) -> bool:
    """A flight to the west may land at an earlier local time than it leaves."""
    start_zone = ZoneInfo(values.get("time_zone", "UTC"))
    has_both_zones = {"time_zone", "destination_time_zone"} <= values.keys()
    end_zone = ZoneInfo(values["destination_time_zone"]) if has_both_zones else start_zone
    return "start" in values and (
        values["end"].replace(tzinfo=end_zone) >= values["start"].replace(tzinfo=start_zone)
    )


def normalize_alternatives(raw: RawExtraction, values: dict[str, Any]) -> dict[str, list[str]]:
    """Return the valid alternatives that differ from `values`, for the fields that have any."""
    model = KINDS[raw.kind].field_model
    alternatives = {}
    for name, source in raw.field_values.items():
        if not isinstance(source, FieldValue):
            continue
        readings = dict.fromkeys(normalize_field(model, name, item) for item in source.alternatives)
        if other_values := [value for value in readings if value not in (None, values.get(name))]:
            alternatives[to_camel(name)] = to_jsonable_python(other_values[:MAX_ALTERNATIVE_COUNT])
    return alternatives
