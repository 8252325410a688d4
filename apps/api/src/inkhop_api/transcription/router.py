from typing import Annotated

from fastapi import APIRouter, File, Form, Request, UploadFile

from inkhop_api.concurrency import WorkerPool, enforce_deadline
from inkhop_api.errors import InvalidInputError, describe_errors
from inkhop_api.rate_limit.dependency import limit_requests
from inkhop_api.schemas import ApiModel, LocaleTag
from inkhop_api.transcription.audio import decode_audio
from inkhop_api.transcription.engine import TranscriptionEngine
from inkhop_api.transcription.speech_detection import trim_to_speech

DEADLINE_SECONDS = 13

decoding_pool = WorkerPool(thread_count=2, max_job_count=32)
router = APIRouter(
    dependencies=[
        limit_requests("transcribe", lambda settings: settings.transcribe_requests_per_minute)
    ]
)


class TranscribeReply(ApiModel):
    text: str


@router.post(
    "/transcribe", responses=describe_errors(400, 401, 408, 413, 415, 422, 429, 502, 503, 504)
)
async def transcribe_audio(
    request: Request,
    audio: Annotated[UploadFile, File()],
    locale: Annotated[LocaleTag | None, Form()] = None,
) -> TranscribeReply:
    """Transcribe a spoken question from an M4A, WebM or WAV file."""
    engine: TranscriptionEngine = request.app.state.transcription_engine
    audio_bytes = await audio.read()
    async with enforce_deadline(DEADLINE_SECONDS):
        samples = await decoding_pool.run_job(lambda: decode_audio(audio_bytes))
        speech = trim_to_speech(samples)
        text = "" if speech is None else await engine.transcribe_speech(speech, locale)
    if not any(character.isalnum() for character in text):
        raise InvalidInputError("no_speech_found", "audio contains no speech")
    return TranscribeReply(text=" ".join(text.split()))
