"""The text that a recognizer read from one line."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from statistics import fmean

# PP-OCRv4 underrates spaces, so the threshold is far below one half.
MIN_SPACE_PROBABILITY = 0.1
# The gap above an underscore is as wide as a space, which would change a network's name.
FALSE_SPACE_PATTERN = re.compile(r"(?<=\w) ?_ ?(?=\w)")
CLIPPED_LONG_VOWEL_PATTERN = re.compile("(?<=[ァ-ヺ])-$")
# Raising confidences to this power keeps many uncertain characters from outscoring a few good ones.
SCORE_EXPONENT = 4
HAN_PATTERN = re.compile("[一-鿿].?[一-鿿]")


@dataclass(frozen=True)
class Character:
    """One character other than a space. `space_probability` is that of a space before it.

    `position` runs from 0 at the start of the line's box to 1 at its end.
    """

    value: str
    confidence: float
    space_probability: float = 0
    position: float = 0

    @property
    def starts_token(self) -> bool:
        return self.space_probability >= MIN_SPACE_PROBABILITY


@dataclass(frozen=True)
class Reading:
    characters: list[Character]
    # The highest probability that PP-OCRv4 gave to an accented letter or a foreign sign.
    accent_probability: float = 0

    @property
    def text(self) -> str:
        text = "".join(
            f" {character.value}" if character.starts_token else character.value
            for character in self.characters
        )
        return FALSE_SPACE_PATTERN.sub("_", CLIPPED_LONG_VOWEL_PATTERN.sub("ー", text.lstrip()))

    @property
    def has_han(self) -> bool:
        """Whether it holds Chinese characters. A single one is often a misread icon."""
        return HAN_PATTERN.search(self.text) is not None

    @property
    def mean_confidence(self) -> float:
        return fmean([character.confidence for character in self.characters] or [0])

    @property
    def min_confidence(self) -> float:
        """The confidence of the most uncertain letter or digit."""
        confidences = [item.confidence for item in self.characters if item.value.isalnum()]
        return min(confidences, default=self.mean_confidence)

    @property
    def score(self) -> float:
        """About the number of right characters, for comparing two readings of the same pixels."""
        return sum(character.confidence**SCORE_EXPONENT for character in self.characters)

    def mask_text(self, min_confidence: float) -> str:
        """Return the characters without spaces, and a space for each below `min_confidence`."""
        return "".join(
            item.value if item.confidence >= min_confidence else " " for item in self.characters
        )


def sum_scores(readings: Iterable[Reading]) -> float:
    return sum(reading.score for reading in readings)
