"""Reversible escaping of CSV text that a spreadsheet program would evaluate as a formula."""

import re

# Text that already starts with apostrophes is escaped too, which keeps the mapping reversible.
FORMULA_PATTERN = re.compile(r"'*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    return text[1:] if text.startswith("'") and FORMULA_PATTERN.match(text) else text
