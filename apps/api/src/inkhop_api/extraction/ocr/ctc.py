"""Decodes the recognizer's CTC output: a probability for each label at each time step."""

from itertools import groupby

from cv2.typing import MatLike

from inkhop_api.extraction.ocr.reading import Character

SPACE_INDEX = -1


def decode_ctc(probabilities: MatLike, labels: list[str]) -> list[Character]:
    """Return the most probable characters. `labels` starts with the blank and ends with a space."""
    label_indexes = probabilities.argmax(axis=1).tolist()
    characters = []
    previous_step = 0
    for index, run in groupby(range(len(label_indexes)), key=lambda step: label_indexes[step]):
        if labels[index].strip():
            confidence, step = max((float(probabilities[step, index]), step) for step in run)
            # A space seldom wins a time step, so its probability is summed over the gap.
            space_probability = float(probabilities[previous_step:step, SPACE_INDEX].sum())
            position = (step + 0.5) / len(probabilities)
            characters.append(Character(labels[index], confidence, space_probability, position))
            previous_step = step
    return characters
