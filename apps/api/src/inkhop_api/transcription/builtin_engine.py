"""Transcription without a model server: the English Moonshine model that its package bundles."""

import os

import numpy as np
from moonshine_voice import ModelArch, Transcriber, get_model_path

from inkhop_api.concurrency import WorkerPool
from inkhop_api.transcription.audio import SAMPLE_RATE_HZ, Samples
from inkhop_api.transcription.speech_detection import split_at_pauses

MAX_JOB_COUNT = 16
QUEUE_TIMEOUT_SECONDS = 7
PEAK_AMPLITUDE = 0.9
# The model's memory use grows quadratically with the length of its input.
MAX_SEGMENT_SECONDS = 8
# Moonshine's voice activity detection is off: it cuts into the first word of a question, and it
# carries state from one recording to the next.
TRANSCRIBER_OPTIONS = {"vad_threshold": 0, "return_audio_data": "false"}
# What the model outputs for a sound that is not speech.
NON_SPEECH_TRANSCRIPT = "You"


class BuiltinTranscriptionEngine:
    def __init__(self) -> None:
        # Moonshine's default thread pools spin, which takes the cores from other requests.
        os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
        self._transcriber = Transcriber(
            get_model_path("tiny-en"), ModelArch.TINY, options=TRANSCRIBER_OPTIONS
        )
        self._worker_pool = WorkerPool(
            thread_count=1, max_job_count=MAX_JOB_COUNT, queue_timeout_seconds=QUEUE_TIMEOUT_SECONDS
        )

    async def transcribe_speech(self, samples: Samples, locale: str | None) -> str:
        return await self._worker_pool.run_job(lambda: self._recognize_words(samples))

    def _recognize_words(self, samples: Samples) -> str:
        texts = map(self._recognize_segment, split_at_pauses(samples, MAX_SEGMENT_SECONDS))
        return " ".join(text for text in texts if text != NON_SPEECH_TRANSCRIPT)

    def _recognize_segment(self, segment: Samples) -> str:
        waveform = segment.astype(np.float32)
        waveform *= PEAK_AMPLITUDE / np.abs(waveform).max(initial=1)
        transcript = self._transcriber.transcribe_without_streaming(
            waveform.tolist(), SAMPLE_RATE_HZ
        )
        return " ".join(line.text.strip() for line in transcript.lines)
