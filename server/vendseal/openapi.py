"""Prints the OpenAPI document: `python -m vendseal.openapi`."""

import json
import secrets
from typing import Any

from pydantic import SecretStr
from pydantic.json_schema import models_json_schema

from vendseal.app import create_app
from vendseal.settings import Settings
from vendseal.sync.schemas import PushRequest


def build_openapi_document() -> dict[str, Any]:
    # The application is never started, so it uses neither value.
    settings = Settings(database_url="postgresql://", secret_key=SecretStr(secrets.token_hex()))
    document = create_app(settings).openapi()
    # The push route parses its own body, so FastAPI does not see these schemas.
    _, push_schemas = models_json_schema(
        [(PushRequest, "validation")], ref_template="#/components/schemas/{model}"
    )
    for schema in push_schemas["$defs"].values():
        for field in schema.get("properties", {}).values():
            # The type generator would make a field with a default required.
            field.pop("default", None)
    schemas = push_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
