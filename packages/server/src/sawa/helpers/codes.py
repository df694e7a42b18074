"""Generates and normalises the codes that people type."""

import secrets
import unicodedata

from pydantic import SecretStr

from sawa.helpers.digests import compute_keyed_digest

SIGN_IN_CODE_LENGTH = 6
JOIN_CODE_LENGTH = 8
# Without the look-alikes 0 and O, 1, I and L, 5 and S, 8 and B, 2 and Z.
JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTUVWXY"


def normalize_code(typed_code: str) -> str:
    """Keep letters and digits only, in upper case and with digits of any script as ASCII."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", typed_code).upper()
        if character.isalnum()
    )


def generate_sign_in_code() -> str:
    return str(secrets.randbelow(10**SIGN_IN_CODE_LENGTH)).zfill(SIGN_IN_CODE_LENGTH)


def derive_join_code(secret_key: SecretStr, request_key: str) -> str:
    """Return an unpredictable code. A retried request gets the same one, though none is stored."""
    number = int(compute_keyed_digest(secret_key, "join_code", request_key), 16)
    base = len(JOIN_CODE_ALPHABET)
    return "".join(
        JOIN_CODE_ALPHABET[number // base**index % base] for index in range(JOIN_CODE_LENGTH)
    )


def compute_join_code_digest(secret_key: SecretStr, code: str) -> str:
    return compute_keyed_digest(secret_key, "join_code_digest", code)
