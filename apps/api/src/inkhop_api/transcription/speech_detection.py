"""An energy check ahead of either recognizer, since recognizers invent words for silence."""

import numpy as np

from inkhop_api.transcription.audio import SAMPLE_RATE_HZ, Samples

FRAME_SAMPLE_COUNT = SAMPLE_RATE_HZ // 50
# 120 ms: longer than a tap on the microphone, shorter than a syllable.
MIN_ACTIVE_FRAME_COUNT = 6
# About -60 dBFS.
MIN_ACTIVE_RMS = 33
NOISE_FLOOR_PERCENTILE = 10
MIN_RMS_TO_NOISE_FLOOR_RATIO = 1.6
# Keeps the quiet consonants at either end of the speech.
MARGIN_SAMPLE_COUNT = SAMPLE_RATE_HZ * 2 // 5


def trim_to_speech(samples: Samples) -> Samples | None:
    """Return `samples` without the silence at either end, or None for silence, a click or hum."""
    frame_count = len(samples) // FRAME_SAMPLE_COUNT
    if frame_count < MIN_ACTIVE_FRAME_COUNT:
        return None
    frame_rms = samples[: frame_count * FRAME_SAMPLE_COUNT].reshape(frame_count, -1).std(axis=1)
    noise_floor = float(np.percentile(frame_rms, NOISE_FLOOR_PERCENTILE))
    threshold = max(MIN_ACTIVE_RMS, noise_floor * MIN_RMS_TO_NOISE_FLOOR_RATIO)
    active_offsets = np.flatnonzero(frame_rms > threshold) * FRAME_SAMPLE_COUNT
    if len(active_offsets) < MIN_ACTIVE_FRAME_COUNT:
        return None
    start_offset = max(0, active_offsets[0] - MARGIN_SAMPLE_COUNT)
    return samples[start_offset : active_offsets[-1] + MARGIN_SAMPLE_COUNT]
