from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from pydantic_core import to_json


class ApiJsonProvider(DefaultJSONProvider):
    def response(self, body: object) -> Response:
        """Encode with pydantic, which is several times faster than `json` on coordinates."""
        return Response(to_json(body), mimetype=self.mimetype)

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Decode with `json`: pydantic would fail a whole batch on one lone surrogate."""
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested too deeply") from error
