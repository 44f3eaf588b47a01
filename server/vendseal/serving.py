import uvicorn

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
# Longer than a proxy's usual 60 s, so that the proxy closes idle connections first.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10


def run_server(
    app_factory: str, host: str, port: int, workers: int, log_level: str = "info"
) -> None:
    """`app_factory` is an import path, because each worker process builds its own application."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_level=log_level,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )
