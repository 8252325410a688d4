"""Extraction by a vision model: one call for the kind and the text, one for that kind's fields."""

from collections.abc import Mapping
from io import BytesIO

from pydantic import Field
from pydantic.alias_generators import to_camel

from inkhop_api.concurrency import WorkerPool
from inkhop_api.errors import InvalidInputError
from inkhop_api.extraction.barcodes.reader import BarcodeExtraction, read_barcode_extraction
from inkhop_api.extraction.engine import ExtractionInput, RawExtraction
from inkhop_api.extraction.field_values import FieldValue, FieldValues
from inkhop_api.extraction.fields import CaptureKind
from inkhop_api.extraction.image import decode_jpeg
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.values.locale_tags import parse_language_code
from inkhop_api.model_server.client import ModelClient
from inkhop_api.model_server.field_replies import build_field_reply_model
from inkhop_api.schemas import ApiModel

MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 90
MAX_TOKENS = 4096
CLASSIFICATION_INSTRUCTIONS = (
    "Classify the photo and transcribe its text. The kinds are:"
    + "".join(f"\n- `{kind.name}`: {kind.description}" for kind in KINDS.values())
)
FIELD_INSTRUCTIONS = """\
Extract the details of the photo, which shows a `kind` and whose text is `recognizedText`.
- A value that the photo does not show is null. Never invent or translate a value.
- Resolve a relative date or a missing year against `capturedAt`: a receipt lies in the past, an \
event in the future.
- `locale` and `homeCurrency` describe the phone. What the photo shows outranks them.
- Leave out a person's honorifics and degrees, fax numbers and phone extensions.
- An event without a time is all day and starts at 00:00:00. `timeZone` is an IANA name.
- A discount is not an item, and a refund has no total.
- In `body`, write headings and lists as Markdown.
- Copy a network name and password exactly, with their letter case."""


class Classification(ApiModel):
    recognized_text: str = Field(description="Every line in reading order; empty if there is none")
    source_lang: str | None = Field(description="The ISO 639-1 code of the text's language")
    kind: CaptureKind


def prepare_image(extraction_input: ExtractionInput) -> tuple[bytes, BarcodeExtraction | None]:
    """Return the photo as an upright JPEG without metadata, and the content of its barcode."""
    image = decode_jpeg(extraction_input.jpeg_bytes)
    barcode = read_barcode_extraction(image, extraction_input.context)
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue(), barcode


def convert_to_field_values(reply: ApiModel) -> FieldValues:
    values = reply.model_dump()
    uncertain_keys = values.pop("uncertain_fields")
    field_values: dict[str, FieldValue[object] | list[FieldValue[object]]] = {}
    for name, value in values.items():
        is_uncertain = to_camel(name) in uncertain_keys
        if isinstance(value, list):
            field_values[name] = [FieldValue(entry, is_uncertain=is_uncertain) for entry in value]
        elif value is not None:
            field_values[name] = FieldValue(value, is_uncertain=is_uncertain)
    return field_values


class ModelExtractionEngine:
    def __init__(self, client: ModelClient) -> None:
        self._client = client
        self._worker_pool = WorkerPool(thread_count=2, max_job_count=64)

    async def extract_field_values(self, extraction_input: ExtractionInput) -> RawExtraction:
        jpeg_bytes, barcode = await self._worker_pool.run_job(
            lambda: prepare_image(extraction_input)
        )
        classification = await self._classify_photo(jpeg_bytes)
        recognized_text = classification.recognized_text.strip()
        if not recognized_text and not barcode:
            raise InvalidInputError("no_text_found", "image contains no readable text")

        kind = extraction_input.kind_hint or (barcode.kind if barcode else classification.kind)
        context = extraction_input.context
        data = {
            "kind": kind,
            "recognizedText": recognized_text,
            "capturedAt": context.captured_at.isoformat(timespec="seconds"),
            "locale": context.locale,
            "homeCurrency": context.home_currency,
        }
        field_values = await self._read_fields(jpeg_bytes, kind, data)
        if barcode and barcode.kind == kind:
            field_values = barcode.merge_printed_values(field_values)
        source_lang = parse_language_code(classification.source_lang)
        return RawExtraction(kind, field_values, recognized_text, source_lang)

    async def _classify_photo(self, jpeg_bytes: bytes) -> Classification:
        return await self._client.generate_reply(
            Classification,
            instructions=CLASSIFICATION_INSTRUCTIONS,
            data={},
            max_tokens=MAX_TOKENS,
            jpeg_bytes=jpeg_bytes,
        )

    async def _read_fields(
        self, jpeg_bytes: bytes, kind: CaptureKind, data: Mapping[str, object]
    ) -> FieldValues:
        reply = await self._client.generate_reply(
            build_field_reply_model(KINDS[kind].field_model),
            instructions=FIELD_INSTRUCTIONS,
            data=data,
            max_tokens=MAX_TOKENS,
            jpeg_bytes=jpeg_bytes,
        )
        return convert_to_field_values(reply)
