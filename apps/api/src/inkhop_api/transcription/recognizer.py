"""Speech recognition with the English model that pocketsphinx bundles."""

import re
from functools import cache
from time import process_time

from pocketsphinx import Decoder

from inkhop_api.transcription.engine import Transcript
from inkhop_api.transcription.samples import SAMPLE_RATE_HZ, Samples
from inkhop_api.transcription.speech_detection import split_at_pauses

# In background speech, the default search takes 3 s of CPU time for each second of audio.
SEARCH_OPTIONS = {"maxhmmpf": 3000, "maxwpf": 10, "fwdflat": False}
# The decoder cannot be interrupted, so the time limit is checked between short segments.
MAX_SEGMENT_SECONDS = 4
CPU_TIME_LIMIT_SECONDS = 2.5
# docs/benchmarks.md has the measurements behind this threshold.
MIN_WORD_PROBABILITY = 0.5
# Silence and noise appear among the words as "<sil>" and "[NOISE]".
FILLER_PREFIXES = ("<", "[")


@cache
def load_decoder() -> Decoder:
    return Decoder(samprate=SAMPLE_RATE_HZ, loglevel="FATAL", **SEARCH_OPTIONS)


def recognize_segment(segment: Samples) -> Transcript:
    decoder = load_decoder()
    # Otherwise the noise estimate of the previous recording affects this one.
    decoder.reinit_feat()
    decoder.start_utt()
    decoder.process_raw(segment.tobytes(), full_utt=True)
    decoder.end_utt()
    tokens = decoder.seg() or ()
    probabilities = [token.prob for token in tokens if not token.word.startswith(FILLER_PREFIXES)]
    if not probabilities:
        return Transcript("")
    # A cough or a knock is often decoded as one word with a high probability.
    is_uncertain = len(probabilities) == 1 or min(probabilities) < MIN_WORD_PROBABILITY
    return Transcript(decoder.hyp().hypstr, is_uncertain)


def format_question(text: str) -> str:
    """Add the capital letters and the question mark that the model's vocabulary lacks."""
    return re.sub(r"\bi\b", "I", text.strip().capitalize()) + "?"


def recognize_speech(samples: Samples) -> Transcript:
    """Return the transcript of `samples`. One that the time limit truncates is also uncertain."""
    deadline = process_time() + CPU_TIME_LIMIT_SECONDS
    segments = split_at_pauses(samples, MAX_SEGMENT_SECONDS)
    parts = [recognize_segment(segment) for segment in segments if process_time() < deadline]
    is_truncated = len(parts) < len(segments)
    return Transcript(
        format_question(" ".join(part.text for part in parts)),
        is_uncertain=is_truncated or any(part.is_uncertain for part in parts),
        is_truncated=is_truncated,
    )
