from inkhop_api.concurrency import enforce_deadline
from inkhop_api.engines import EnginesDependency
from inkhop_api.errors import InvalidInputError, describe_errors
from inkhop_api.rate_limit.routing import create_limited_router
from inkhop_api.translation.schemas import LanguagesReply, TranslateReply, TranslateRequest

DEADLINE_SECONDS = 18

router = create_limited_router("translate", lambda settings: settings.translate_requests_per_minute)


@router.post("/translate", responses=describe_errors(400, 401, 408, 413, 422, 429, 502, 503, 504))
async def translate_blocks(engines: EnginesDependency, body: TranslateRequest) -> TranslateReply:
    """Translate each text block into the target language."""
    if body.target_lang not in engines.translation.get_target_languages():
        raise InvalidInputError("unsupported_language", "targetLang is not listed by /languages")
    async with enforce_deadline(DEADLINE_SECONDS):
        return await engines.translation.translate_blocks(body)


@router.get("/languages", responses=describe_errors(401, 429, 503))
async def list_languages(engines: EnginesDependency) -> LanguagesReply:
    """List the languages that this server can translate into."""
    return LanguagesReply(languages=list(engines.translation.get_target_languages()))
