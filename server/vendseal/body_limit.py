from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
DEFAULT_MAX_BYTES = MEGABYTE
MAX_BYTES_BY_PATH_PREFIX = {"/sync/push": 8 * MEGABYTE, "/media/": 5 * MEGABYTE}


def get_max_bytes(path: str) -> int:
    for prefix, max_bytes in MAX_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return max_bytes
    return DEFAULT_MAX_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body, chunked or not, without buffering more than the limit.

    Starlette's own limiter replies in plain text, which a phone treats as a captive portal.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        max_bytes = get_max_bytes(scope["path"])
        received_bytes = 0

        def check_size(size: int) -> None:
            if size > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes // MEGABYTE} MB.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        return await self.app(scope, receive_within_limit, send)
