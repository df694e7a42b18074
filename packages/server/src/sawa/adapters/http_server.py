"""Runs Uvicorn with the options that the limits, the logs and the latency depend on."""

import gc
import sys

import uvicorn

# Above the longest valid frame, which is 32,768 characters of at most 4 bytes each.
MAX_SOCKET_MESSAGE_SIZE_BYTES = 256 * 1024
# Longer than a proxy keeps an idle connection, so that the proxy never reuses a closed one.
KEEP_ALIVE_TIMEOUT_SECONDS = 130
SHUTDOWN_TIMEOUT_SECONDS = 10
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005
YOUNG_OBJECTS_PER_COLLECTION = 50_000


def tune_interpreter() -> None:
    """Call in each serving process, once its application is built."""
    # After each query, a thread waits this long for a busy event loop. The default is 5 ms.
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    # A full collection pauses every socket. This makes it rare, and excludes imported modules.
    gc.freeze()
    gc.set_threshold(YOUNG_OBJECTS_PER_COLLECTION)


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
