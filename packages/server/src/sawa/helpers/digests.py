"""Keyed digests, for values that must be looked up but not stored."""

import hmac

from pydantic import SecretStr


def compute_keyed_digest(secret_key: SecretStr, purpose: str, value: str) -> str:
    """Return the HMAC of `value`. `purpose` keeps the digests of different uses unrelated."""
    key = secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()
