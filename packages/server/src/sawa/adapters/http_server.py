"""Runs Uvicorn with the options that the limits and the logs depend on."""

import uvicorn

# Above the longest valid frame, which is 32,768 characters of at most 4 bytes each.
MAX_SOCKET_MESSAGE_SIZE_BYTES = 256 * 1024
# Longer than a proxy keeps an idle connection, so that the proxy never reuses a closed one.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
SHUTDOWN_TIMEOUT_SECONDS = 10


def run_http_server(app_path: str, host: str, port: int, worker_count: int = 1) -> None:
    uvicorn.run(
        app_path,
        host=host,
        port=port,
        workers=worker_count,
        ws_max_size=MAX_SOCKET_MESSAGE_SIZE_BYTES,
        # A compressor takes more memory than the rest of a connection, and frames are small.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        server_header=False,
        log_config=None,
        access_log=False,
    )
