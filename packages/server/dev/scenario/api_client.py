"""Calls the API by operation id, as one user."""

import json
import re
from collections.abc import Callable
from dataclasses import dataclass, replace
from typing import Any, Self

import httpx2
from pydantic_core import to_jsonable_python

from dev.settings import SERVER_DIRECTORY

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
ROUTES_BY_OPERATION_ID = {
    operation["operationId"]: (method.upper(), re.sub(r"\{\w+\}", "{}", path))
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in operations.items()
    if path != "/socket"
}


@dataclass(frozen=True)
class ApiRequest:
    operation_id: str
    method: str
    path: str
    headers: dict[str, str]
    body: Any
    files: dict[str, bytes] | None

    def send_with(self, client: httpx2.Client) -> httpx2.Response:
        return client.request(
            self.method, self.path, headers=self.headers, json=self.body, files=self.files
        )


type RequestSender = Callable[[ApiRequest], httpx2.Response]


@dataclass(frozen=True)
class ApiClient:
    send_request: RequestSender
    headers: dict[str, str]
    user_id: str = ""

    def call_operation(
        self,
        operation_id: str,
        *path_values: object,
        files: dict[str, bytes] | None = None,
        **fields: object,
    ) -> Any:  # noqa: ANN401
        """Return the response's JSON, or None if it has none. Raise if it is a refusal."""
        method, path_template = ROUTES_BY_OPERATION_ID[operation_id]
        body = to_jsonable_python(fields) or None
        path = path_template.format(*path_values)
        request = ApiRequest(operation_id, method, path, self.headers, body, files)
        response = self.send_request(request)
        if response.is_error:
            raise RuntimeError(f"{operation_id} returned {response.status_code}: {response.text}")
        is_json = response.content and response.headers["Content-Type"] == "application/json"
        return response.json() if is_json else None

    def sign_in_with(self, operation_id: str, **fields: Any) -> Self:  # noqa: ANN401
        sign_in = self.call_operation(operation_id, deviceName="Phone", **fields)
        headers = {"Authorization": f"Bearer {sign_in['token']}"}
        return replace(self, headers=headers, user_id=sign_in["profile"]["id"])
