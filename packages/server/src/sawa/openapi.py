"""Builds the OpenAPI document, with the socket events and error codes that routes do not show."""

from collections.abc import Iterator
from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter

from sawa.errors.base import ApplicationError
from sawa.schemas.events import ClientEvent, ServerEvent


def iterate_error_codes(error_class: type[ApplicationError]) -> Iterator[str]:
    for subclass in error_class.__subclasses__():
        yield subclass.code
        yield from iterate_error_codes(subclass)


def build_event_schemas() -> dict[str, Any]:
    _references, document = TypeAdapter.json_schemas(
        [
            ("client", "validation", TypeAdapter(ClientEvent)),
            ("server", "serialization", TypeAdapter(ServerEvent)),
        ],
        ref_template="#/components/schemas/{model}",
    )
    return dict(document["$defs"])


def build_json_content(schema_name: str) -> dict[str, Any]:
    return {"application/json": {"schema": {"$ref": f"#/components/schemas/{schema_name}"}}}


def build_socket_operation() -> dict[str, Any]:
    """OpenAPI has no WebSocket syntax, and generators emit only the schemas that a path uses."""
    return {
        "operationId": "open_socket",
        "description": "Upgrades to a WebSocket. The request body describes each client frame.",
        "security": [{"HTTPBearer": []}],
        "requestBody": {"content": build_json_content("ClientEvent")},
        "responses": {
            "101": {
                "description": "Each server frame",
                "content": build_json_content("ServerEvent"),
            }
        },
    }


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = app.openapi()
    schemas = build_event_schemas() | document["components"]["schemas"]
    error_codes = sorted(set(iterate_error_codes(ApplicationError)))
    schemas["ErrorCode"] = {"type": "string", "enum": error_codes}
    schemas["ErrorBody"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    document["paths"]["/socket"] = {"get": build_socket_operation()}
    return document
