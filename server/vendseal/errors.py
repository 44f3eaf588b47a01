from collections.abc import Mapping
from typing import Any, Self


class ApiError(Exception):
    """A refusal that becomes an HTTP error, a row's push result or a command's error line."""

    status = 400
    code = "bad_request"

    def __init__(self, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.field = field
        self.headers: dict[str, str] = {}


class UnauthenticatedError(ApiError):
    status = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class ConflictError(ApiError):
    status = 409
    code = "conflict"


class SealedError(ConflictError):
    code = "sealed"

    def __init__(self) -> None:
        super().__init__("A sealed report cannot be changed. Submit a correction instead.")


class TooLargeError(ApiError):
    status = 413
    code = "too_large"


class InvalidError(ApiError):
    status = 422
    code = "invalid"

    @classmethod
    def from_validation_error(cls, error: Mapping[str, Any]) -> Self:
        """Convert one entry of a pydantic validation error list."""
        field = ".".join(str(part) for part in error["loc"])[:200]
        message = error["msg"].removeprefix("Value error, ")
        return cls(f"{field}: {message}", field) if field else cls(message)


class HashMismatchError(InvalidError):
    code = "hash_mismatch"


class MissingReferenceError(ApiError):
    status = 424
    code = "missing_reference"

    def __init__(self, field: str, row_id: object) -> None:
        super().__init__(f"{field}: {row_id} does not exist in this organization.", field)


class UnavailableError(ApiError):
    status = 503
    code = "unavailable"
