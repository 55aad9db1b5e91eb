"""Sizes as people write them in a cell."""

import re

from kitpoint.models.item import ONE_SIZE, Item
from kitpoint.schemas.catalog import MAX_SIZE_COUNT, normalise_sizes
from kitpoint.services.imports.cells import build_word_key, parse_code
from kitpoint.services.imports.problems import CellError

SEPARATORS = ";|,/"
STANDARD_SIZE_PATTERN = re.compile(r"\d+([.,]5)?|\d?X*[SL]|M|PP?|X*G+", re.IGNORECASE)
# What a spreadsheet program makes of sizes typed as 8/9/10.
DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
ONE_SIZE_KEYS = {"onesize", "tallaunica", "tamanhounico", "unica", "unico"}


def parse_size(text: str) -> str:
    if DATE_PATTERN.fullmatch(text):
        raise CellError("size_is_date", "was turned into a date; format the column as text")
    return ONE_SIZE if build_word_key(text) in ONE_SIZE_KEYS else parse_code(text)


def parse_sizes(text: str) -> list[str]:
    sizes = [parse_size(part.strip()) for part in _split_sizes(text) if part.strip()]
    if len(sizes) > MAX_SIZE_COUNT:
        raise CellError("too_many_sizes", f"must list at most {MAX_SIZE_COUNT}", MAX_SIZE_COUNT)
    return normalise_sizes(sizes)


def find_size(item: Item, text: str) -> str | None:
    """Return the item's spelling of a size that may differ in case."""
    if text in item.sizes:
        return text
    return next((size for size in item.sizes if size.casefold() == text.casefold()), None)


def _split_sizes(text: str) -> list[str]:
    words = text.split()
    if len(words) > 1 and all(STANDARD_SIZE_PATTERN.fullmatch(word) for word in words):
        return words
    # Only the first kind of separator counts, so that "S/M, L/XL" is two sizes.
    separator = next((character for character in SEPARATORS if character in text), None)
    return text.split(separator) if separator else [text]
