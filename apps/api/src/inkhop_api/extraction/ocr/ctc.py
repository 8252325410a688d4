"""Decodes the recognizer's CTC output: a probability for each label at each time step."""

import string
from dataclasses import replace

import numpy as np
from cv2.typing import MatLike

from inkhop_api.extraction.ocr.reading import Character

BLANK_INDEX = 0
SPACE_INDEX = -1
CHARACTER_CLASSES = (string.digits, string.ascii_uppercase, string.ascii_lowercase)
MIN_LOOKALIKE_PROBABILITY = 0.1


def decode_ctc(probabilities: MatLike, labels: list[str]) -> list[Character]:
    """Return the most probable characters. `labels` starts with the blank and ends with a space."""
    characters = []
    steps = _find_character_steps(probabilities, labels)
    for previous_step, step in zip([0, *steps], steps, strict=False):
        index = int(np.argmax(probabilities[step]))
        # A space seldom wins a time step, so its probability is summed over the gap.
        space_probability = float(probabilities[previous_step:step, SPACE_INDEX].sum())
        confidence = float(probabilities[step, index])
        position = (step + 0.5) / len(probabilities)
        characters.append(Character(labels[index], confidence, space_probability, position))

    for index in range(1, len(characters) - 1):
        trigram = characters[index - 1 : index + 2]
        characters[index] = _resolve_lookalike(trigram, probabilities[steps[index]], labels)
    return characters


def _find_character_steps(probabilities: MatLike, labels: list[str]) -> list[int]:
    """Return the most confident time step of each run of one visible label."""
    confidences = probabilities.max(axis=1)
    steps: list[int] = []
    previous_index = BLANK_INDEX
    for step, index in enumerate(np.argmax(probabilities, axis=1).tolist()):
        if labels[index].strip():
            if index != previous_index:
                steps.append(step)
            elif confidences[step] > confidences[steps[-1]]:
                steps[-1] = step
        previous_index = index
    return steps


def _resolve_lookalike(
    trigram: list[Character], step_probabilities: MatLike, labels: list[str]
) -> Character:
    """Return the middle character, or a plausible one of its neighbors' class: B0X becomes BOX."""
    previous, character, following = trigram
    if character.starts_word or following.starts_word or not character.value.isalnum():
        return character
    for members in CHARACTER_CLASSES:
        if (
            previous.value in members
            and following.value in members
            and character.value not in members
        ):
            probability, value = max(
                (step_probabilities[labels.index(item)], item) for item in members
            )
            if probability >= MIN_LOOKALIKE_PROBABILITY:
                return replace(character, value=value)
    return character
