"""Print the API's OpenAPI document."""

import json
import secrets

from pydantic import SecretStr

from inkhop_api.config import Settings
from inkhop_api.main import create_app

if __name__ == "__main__":
    app = create_app(Settings(rate_limit_secret=SecretStr(secrets.token_hex())))
    print(json.dumps(app.openapi(), indent=2))
