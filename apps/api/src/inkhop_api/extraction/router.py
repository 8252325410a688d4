from datetime import datetime
from typing import Annotated

from fastapi import File, Form, UploadFile
from pydantic import Field, Json

from inkhop_api.concurrency import enforce_deadline
from inkhop_api.engines import EnginesDependency
from inkhop_api.errors import describe_errors
from inkhop_api.extraction.engine import CaptureContext, ExtractionInput
from inkhop_api.extraction.fields import CaptureKind, CurrencyCode, LocalDateTime
from inkhop_api.extraction.reply import Extraction, build_reply
from inkhop_api.extraction.schemas import MAX_TEXT_LINE_COUNT, ExtractionBase, TextLine
from inkhop_api.rate_limit.routing import create_limited_router
from inkhop_api.schemas import LocaleTag

DEADLINE_SECONDS = 28
PLAUSIBLE_YEARS = range(1990, 2200)

TextLines = Annotated[list[TextLine], Field(max_length=MAX_TEXT_LINE_COUNT)]

router = create_limited_router("extract", lambda settings: settings.extract_requests_per_minute)


def resolve_capture_time(captured_at: datetime | None) -> datetime:
    """Return `captured_at`, or the current time if it is missing or comes from an unset clock."""
    return captured_at if captured_at and captured_at.year in PLAUSIBLE_YEARS else datetime.now()


@router.post(
    "/extract",
    response_model=Extraction,
    responses=describe_errors(400, 401, 408, 413, 415, 422, 429, 502, 503, 504),
)
async def extract_fields(
    engines: EnginesDependency,
    image: Annotated[UploadFile, File()],
    kind_hint: Annotated[CaptureKind | None, Form(alias="kindHint")] = None,
    locale: Annotated[LocaleTag, Form()] = "en-US",
    captured_at: Annotated[LocalDateTime | None, Form(alias="capturedAt")] = None,
    home_currency: Annotated[CurrencyCode | None, Form(alias="homeCurrency")] = None,
    text_lines: Annotated[TextLines | None, Json(), Form(alias="textLines")] = None,
) -> ExtractionBase:
    """Classify a JPEG photo and extract the fields of its kind."""
    context = CaptureContext(resolve_capture_time(captured_at), locale, home_currency)
    extraction_input = ExtractionInput(await image.read(), context, kind_hint, text_lines or ())
    async with enforce_deadline(DEADLINE_SECONDS):
        return build_reply(await engines.extraction.extract_field_values(extraction_input), context)
