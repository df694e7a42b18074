"""Reduces place names and queries to one spelling, so that they can be compared by trigrams."""

import re
import unicodedata

WORD_PATTERN = re.compile(r"[^\W_]+")
# The definite article, which people type or omit at will.
ARABIC_ARTICLE_PATTERN = re.compile(r"\bال(?=\w\w)")
# Apostrophes, the Arabic elongation mark and the free-standing hamza.
IGNORED_CHARACTERS = "'’ʼ`ـء"
# Diacritics and invisible direction marks.
IGNORED_CATEGORIES = {"Mn", "Cf"}

# Arabic letters become ASCII because pg_trgm finds no trigram in them under the C locale.
# Letters that writers interchange share a value.
LETTER_GROUPS = {
    "اٱ": "a", "بپ": "b", "تث": "t", "جچ": "j", "ح": "h", "خ": "x", "د": "d", "ر": "r",
    "زذ": "z", "س": "s", "ش": "c", "ص": "p", "ضظ": "v", "ط": "u", "ع": "e", "غ": "g",
    "فڤ": "f", "قڨ": "q", "كکگ": "k", "ل": "l", "م": "m", "ن": "n", "هة": "o", "و": "w",
    "يىی": "y", "œ": "oe", "æ": "ae", "ø": "o", "ł": "l", "ı": "i",
}  # fmt: skip
LETTER_TABLE = {ord(letter): value for group, value in LETTER_GROUPS.items() for letter in group}


def normalize_search_text(text: str) -> str:
    """Return lower-case words without diacritics or punctuation, with ASCII digits."""
    bare_text = "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKD", text).casefold()
        if character not in IGNORED_CHARACTERS
        and unicodedata.category(character) not in IGNORED_CATEGORIES
    )
    words = WORD_PATTERN.findall(ARABIC_ARTICLE_PATTERN.sub("", bare_text))
    return " ".join(words).translate(LETTER_TABLE)
