"""Location of speech and pauses by signal energy. Recognizers invent words for silence."""

import numpy as np
from numpy.typing import NDArray

from inkhop_api.transcription.samples import SAMPLE_RATE_HZ, Samples

FRAME_SAMPLE_COUNT = SAMPLE_RATE_HZ // 50
# 120 ms: longer than a tap on the microphone, shorter than a syllable.
MIN_ACTIVE_FRAME_COUNT = 6
# About -60 dBFS.
MIN_ACTIVE_RMS = 33
NOISE_FLOOR_PERCENTILE = 10
MIN_RMS_TO_NOISE_FLOOR_RATIO = 1.6
# Keeps the quiet consonants at either end of the speech.
MARGIN_SAMPLE_COUNT = SAMPLE_RATE_HZ * 2 // 5


def measure_frame_rms(samples: NDArray[np.integer]) -> NDArray[np.float64]:
    frame_count = len(samples) // FRAME_SAMPLE_COUNT
    frames = samples[: frame_count * FRAME_SAMPLE_COUNT].reshape(frame_count, FRAME_SAMPLE_COUNT)
    return np.asarray(frames.std(axis=1))


def trim_to_speech(samples: Samples) -> Samples | None:
    """Return `samples` without the silence at either end, or None if it holds no speech."""
    frame_rms = measure_frame_rms(samples)
    if len(frame_rms) < MIN_ACTIVE_FRAME_COUNT:
        return None
    noise_floor = float(np.percentile(frame_rms, NOISE_FLOOR_PERCENTILE))
    threshold = max(MIN_ACTIVE_RMS, noise_floor * MIN_RMS_TO_NOISE_FLOOR_RATIO)
    is_active = frame_rms > threshold
    # Differencing attenuates the low frequencies of a vowel, and amplifies hiss.
    is_voiced = measure_frame_rms(samples.astype(np.int32) - np.roll(samples, 1)) < frame_rms
    if np.count_nonzero(is_active & is_voiced) < MIN_ACTIVE_FRAME_COUNT:
        return None
    active_offsets = np.flatnonzero(is_active) * FRAME_SAMPLE_COUNT
    start_offset = max(0, active_offsets[0] - MARGIN_SAMPLE_COUNT)
    return samples[start_offset : active_offsets[-1] + MARGIN_SAMPLE_COUNT]


def split_at_pauses(samples: Samples, max_segment_seconds: int) -> list[Samples]:
    """Split `samples` recursively at the quietest frame of the middle third, and trim each part."""
    if len(samples) <= max_segment_seconds * SAMPLE_RATE_HZ:
        return [samples]
    third_length = len(samples) // 3
    quietest_frame_index = int(measure_frame_rms(samples[third_length:-third_length]).argmin())
    split_offset = third_length + quietest_frame_index * FRAME_SAMPLE_COUNT
    segments = []
    for part in (samples[:split_offset], samples[split_offset:]):
        if (speech := trim_to_speech(part)) is not None:
            segments += split_at_pauses(speech, max_segment_seconds)
    return segments
