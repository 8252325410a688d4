"""Turns either engine's candidates into a validated reply."""

from collections.abc import Sequence
from typing import Any

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel

from inkhop_api.extraction.actions import rank_actions
from inkhop_api.extraction.engine import Candidate, CaptureContext, RawExtraction
from inkhop_api.extraction.fields import FIELD_MODELS
from inkhop_api.extraction.layout.text_lines import create_text_line
from inkhop_api.extraction.normalization import normalize_field
from inkhop_api.extraction.schemas import MAX_TEXT_LINE_COUNT, Extraction
from inkhop_api.extraction.values.locale_tags import get_language

extraction_adapter: TypeAdapter[Extraction] = TypeAdapter(Extraction)


def build_reply(raw: RawExtraction, context: CaptureContext) -> Extraction:
    """Return the reply for `raw`. A candidate that fails its field's validation is dropped."""
    model = FIELD_MODELS[raw.kind]
    values: dict[str, Any] = {}
    candidates_by_path: dict[str, Candidate[object]] = {}
    for name, candidate in raw.candidates.items():
        if isinstance(candidate, Sequence):
            values[name] = []
            for entry in candidate:
                if normalized_entries := normalize_field(model, name, [entry.value]):
                    candidates_by_path[f"{to_camel(name)}.{len(values[name])}"] = entry
                    values[name] += normalized_entries
        elif candidate and (value := normalize_field(model, name, candidate.value)) is not None:
            values[name] = value
            candidates_by_path[to_camel(name)] = candidate

    if "end" in values and ("start" not in values or values["end"] < values["start"]):
        del values["end"], candidates_by_path["end"]

    is_foreign_language = raw.source_lang not in (None, get_language(context.locale))
    return extraction_adapter.validate_python(
        {
            "kind": raw.kind,
            "fields": values,
            "suggested_actions": rank_actions(
                raw.kind, values, is_foreign_language=is_foreign_language
            ),
            "source_lang": raw.source_lang,
            "recognized_text": raw.recognized_text,
            "uncertain_fields": [
                path for path, candidate in candidates_by_path.items() if candidate.is_uncertain
            ],
            "field_regions": {
                path: candidate.region
                for path, candidate in candidates_by_path.items()
                if candidate.region
            },
            "alternatives": {},
            "alternative_kinds": raw.alternative_kinds,
            "text_lines": list(map(create_text_line, raw.lines[:MAX_TEXT_LINE_COUNT])),
            "reading_problem": raw.reading_problem,
        }
    )
