import asyncio
import os

import pytest
from anyio import to_process

from inkhop_api.transcription import recognizer
from inkhop_api.transcription.builtin_engine import BuiltinTranscriptionEngine
from inkhop_api.transcription.engine import Transcript


@pytest.mark.anyio
async def test_a_deadline_does_not_kill_the_recognizer_process(question_samples):
    engine = BuiltinTranscriptionEngine()
    process_id = await to_process.run_sync(os.getpid)
    with pytest.raises(TimeoutError):
        await asyncio.wait_for(engine.transcribe_speech(question_samples), timeout=0.05)

    await engine.transcribe_speech(question_samples)

    assert await to_process.run_sync(os.getpid) == process_id


def test_a_transcript_that_reaches_the_time_limit_is_flagged(two_questions, monkeypatch):
    monkeypatch.setattr(recognizer, "process_time", iter([0, 0, 60]).__next__)

    assert recognizer.recognize_speech(two_questions) == Transcript(
        "Which dishes are vegetarian?", is_uncertain=True, is_truncated=True
    )
