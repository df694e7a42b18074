"""An in-memory rate limiter for the frames of one socket."""

import time


class TokenBucket:
    def __init__(self, capacity: int, tokens_per_second: float) -> None:
        self._capacity = capacity
        self._tokens_per_second = tokens_per_second
        self._token_count = float(capacity)
        self._refilled_at = time.monotonic()

    def take_token(self) -> bool:
        now = time.monotonic()
        refill_count = (now - self._refilled_at) * self._tokens_per_second
        self._token_count = min(self._capacity, self._token_count + refill_count)
        self._refilled_at = now
        if self._token_count < 1:
            return False
        self._token_count -= 1
        return True
