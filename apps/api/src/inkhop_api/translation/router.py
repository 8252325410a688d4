from fastapi import APIRouter, Request

from inkhop_api.concurrency import enforce_deadline
from inkhop_api.errors import InvalidInputError, describe_errors
from inkhop_api.rate_limit.dependency import limit_requests
from inkhop_api.translation.engine import TranslationEngine
from inkhop_api.translation.schemas import LanguagesReply, TranslateReply, TranslateRequest

DEADLINE_SECONDS = 18

router = APIRouter(
    dependencies=[
        limit_requests("translate", lambda settings: settings.translate_requests_per_minute)
    ]
)


@router.post("/translate", responses=describe_errors(400, 401, 408, 413, 422, 429, 502, 503, 504))
async def translate_blocks(request: Request, body: TranslateRequest) -> TranslateReply:
    """Translate each text block into the target language."""
    engine: TranslationEngine = request.app.state.translation_engine
    if body.target_lang not in engine.get_target_languages():
        raise InvalidInputError("unsupported_language", "targetLang is not listed by /languages")
    async with enforce_deadline(DEADLINE_SECONDS):
        return await engine.translate_blocks(body)


@router.get("/languages", responses=describe_errors(401, 429, 503))
async def list_languages(request: Request) -> LanguagesReply:
    """List the languages that this server can translate into."""
    engine: TranslationEngine = request.app.state.translation_engine
    return LanguagesReply(languages=list(engine.get_target_languages()))
