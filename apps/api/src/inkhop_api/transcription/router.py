from typing import Annotated

from fastapi import File, Form, UploadFile
from pydantic import Field

from inkhop_api.concurrency import WorkerPool, enforce_deadline
from inkhop_api.engines import EnginesDependency
from inkhop_api.errors import InvalidInputError, describe_errors
from inkhop_api.rate_limit.routing import create_limited_router
from inkhop_api.schemas import ApiModel, LocaleTag
from inkhop_api.transcription.audio import decode_audio
from inkhop_api.transcription.engine import Transcript
from inkhop_api.transcription.speech_detection import trim_to_speech

DEADLINE_SECONDS = 13

decoding_pool = WorkerPool(thread_count=2, max_job_count=32)
router = create_limited_router(
    "transcribe", lambda settings: settings.transcribe_requests_per_minute
)


class TranscribeReply(ApiModel):
    text: str
    is_uncertain: bool = Field(False, description="The user should check `text` before it is used.")
    is_truncated: bool = Field(
        False, description="`text` lacks the end of the recording. Implies `isUncertain`."
    )


@router.post(
    "/transcribe", responses=describe_errors(400, 401, 408, 413, 415, 422, 429, 502, 503, 504)
)
async def transcribe_audio(
    engines: EnginesDependency,
    audio: Annotated[UploadFile, File()],
    # Part of the API, although neither engine reads it.
    locale: Annotated[LocaleTag | None, Form()] = None,
) -> TranscribeReply:
    """Transcribe a spoken question from an M4A, WebM or WAV file."""
    audio_bytes = await audio.read()
    async with enforce_deadline(DEADLINE_SECONDS):
        speech = await decoding_pool.run_job(lambda: trim_to_speech(decode_audio(audio_bytes)))
        text, is_uncertain, is_truncated = (
            Transcript("")
            if speech is None
            else await engines.transcription.transcribe_speech(speech)
        )
    if not any(character.isalnum() for character in text):
        raise InvalidInputError("no_speech_found", "audio contains no speech")
    return TranscribeReply(
        text=" ".join(text.split()), is_uncertain=is_uncertain, is_truncated=is_truncated
    )
