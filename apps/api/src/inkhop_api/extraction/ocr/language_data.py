"""The location of Tesseract's language data, which a system package installs."""

import os
from pathlib import Path
from typing import Literal, get_args

from inkhop_api.config import abort_startup

TesseractModel = Literal["Latin", "jpn", "jpn_vert", "kor", "rus", "ukr", "ell", "tha"]

# Debian's directory, then Homebrew's on Apple silicon and on Intel.
DEFAULT_DIRECTORIES = [
    "/usr/share/tesseract-ocr/5/tessdata",
    "/opt/homebrew/share/tessdata",
    "/usr/local/share/tessdata",
]
DEBIAN_PACKAGES = "tesseract-ocr-{script-latn,jpn,jpn-vert,kor,rus,ukr,ell,tha}"


def check_language_data() -> None:
    """Exit with one line that names the fix if a model is missing."""
    for model in get_args(TesseractModel):
        find_model_directory(model)


def find_model_directory(model: TesseractModel) -> Path:
    configured_directory = os.environ.get("TESSDATA_PREFIX")
    directories = [configured_directory] if configured_directory else DEFAULT_DIRECTORIES
    # Homebrew keeps the script models in a subdirectory; Debian does not.
    candidates = [Path(directory, name) for directory in directories for name in ("", "script")]
    matches = [path for path in candidates if (path / f"{model}.traineddata").is_file()]
    if not matches:
        abort_startup(
            f"Tesseract's {model}.traineddata is missing. "
            f"Run `apt-get install {DEBIAN_PACKAGES}` or `brew install tesseract-lang`, "
            "or set TESSDATA_PREFIX to the directory that holds it."
        )
    return matches[0]
