"""Speech recognition with the English Moonshine model that its package bundles."""

import os
from functools import cache

import numpy as np
from moonshine_voice import ModelArch, Transcriber, get_model_path

from inkhop_api.transcription.samples import SAMPLE_RATE_HZ, Samples
from inkhop_api.transcription.speech_detection import split_at_pauses

PEAK_AMPLITUDE = 0.9
# The model's memory use grows quadratically with the length of its input.
MAX_SEGMENT_SECONDS = 8
# Moonshine's voice activity detection is off: it cuts into the first word of a question, and it
# carries state from one recording to the next.
TRANSCRIBER_OPTIONS = {"vad_threshold": 0, "return_audio_data": "false"}
# What the model outputs for a sound that is not speech.
NON_SPEECH_TRANSCRIPT = "You"


@cache
def load_transcriber() -> Transcriber:
    # Moonshine's default thread pools spin, which takes the cores from other requests.
    os.environ["MOONSHINE_ORT_SINGLE_THREAD"] = "1"
    return Transcriber(get_model_path("tiny-en"), ModelArch.TINY, options=TRANSCRIBER_OPTIONS)


def recognize_segment(segment: Samples) -> str:
    waveform = segment.astype(np.float32)
    waveform *= PEAK_AMPLITUDE / np.abs(waveform).max(initial=1)
    transcript = load_transcriber().transcribe_without_streaming(waveform.tolist(), SAMPLE_RATE_HZ)
    return " ".join(line.text.strip() for line in transcript.lines)


def recognize_words(samples: Samples) -> str:
    texts = map(recognize_segment, split_at_pauses(samples, MAX_SEGMENT_SECONDS))
    return " ".join(text for text in texts if text != NON_SPEECH_TRANSCRIPT)
