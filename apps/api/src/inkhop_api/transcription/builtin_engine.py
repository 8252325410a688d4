"""Transcription without a model server: the English Moonshine model that its package bundles."""

import os

import numpy as np
from moonshine_voice import ModelArch, Transcriber, get_model_path

from inkhop_api.concurrency import WorkerPool
from inkhop_api.transcription.audio import SAMPLE_RATE_HZ, Samples

MAX_JOB_COUNT = 8
PEAK_AMPLITUDE = 0.9
TRANSCRIBER_OPTIONS = {
    "return_audio_data": "false",
    # The default voice activity detection cuts into the first word of a short question.
    "vad_threshold": 0.1,
    "vad_window_duration": 1.0,
}


class BuiltinTranscriptionEngine:
    def __init__(self) -> None:
        # Moonshine's default thread pools spin, which takes the cores from other requests.
        os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
        self._transcriber = Transcriber(
            get_model_path("tiny-en"), ModelArch.TINY, options=TRANSCRIBER_OPTIONS
        )
        self._worker_pool = WorkerPool(thread_count=1, max_job_count=MAX_JOB_COUNT)

    async def transcribe_speech(self, samples: Samples, locale: str | None) -> str:
        return await self._worker_pool.run_job(lambda: self._recognize_words(samples))

    def _recognize_words(self, samples: Samples) -> str:
        waveform = samples.astype(np.float32)
        waveform *= PEAK_AMPLITUDE / np.abs(waveform).max(initial=1)
        transcript = self._transcriber.transcribe_without_streaming(
            waveform.tolist(), SAMPLE_RATE_HZ
        )
        return " ".join(line.text for line in transcript.lines)
