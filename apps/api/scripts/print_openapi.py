"""Print the API's OpenAPI document, with the constants that the app shares with the server."""

import json
import secrets

from pydantic import SecretStr

from inkhop_api.chat.schemas import MAX_QUESTION_LENGTH, MAX_RECOGNIZED_TEXT_LENGTH, MAX_TURN_LENGTH
from inkhop_api.config import Settings
from inkhop_api.extraction.actions import rank_actions
from inkhop_api.extraction.fields import MAX_SSID_BYTES, CaptureKind
from inkhop_api.extraction.kinds.boarding_pass.route import FLIGHT_FORMATS
from inkhop_api.extraction.kinds.registry import KINDS
from inkhop_api.extraction.schemas import MAX_TEXT_LINE_COUNT
from inkhop_api.main import create_app
from inkhop_api.transcription.audio import MAX_DURATION_SECONDS
from inkhop_api.translation.languages import LANGUAGES_BY_CODE
from inkhop_api.translation.schemas import MAX_BLOCK_COUNT, MAX_BLOCK_LENGTH

LIMITS = {
    "maxAudioDurationSeconds": MAX_DURATION_SECONDS,
    "maxBlockCount": MAX_BLOCK_COUNT,
    "maxBlockLength": MAX_BLOCK_LENGTH,
    "maxQuestionLength": MAX_QUESTION_LENGTH,
    "maxRecognizedTextLength": MAX_RECOGNIZED_TEXT_LENGTH,
    "maxSsidBytes": MAX_SSID_BYTES,
    "maxTextLineCount": MAX_TEXT_LINE_COUNT,
    "maxTurnLength": MAX_TURN_LENGTH,
}


def list_default_actions(kind: CaptureKind) -> list[str]:
    """Return the ranking for a card in the user's language that has a value in every field."""
    values = dict.fromkeys(KINDS[kind].field_model.model_fields, True)
    return [action.type for action in rank_actions(kind, values, is_foreign_language=False)]


if __name__ == "__main__":
    app = create_app(Settings(rate_limit_secret=SecretStr(secrets.token_hex())))
    default_actions = {kind: list_default_actions(kind) for kind in KINDS}
    extensions = {
        "x-limits": LIMITS,
        "x-default-actions": default_actions,
        "x-flight-formats": FLIGHT_FORMATS,
        "x-glossary-languages": list(LANGUAGES_BY_CODE),
    }
    print(json.dumps(app.openapi() | extensions, indent=2))
