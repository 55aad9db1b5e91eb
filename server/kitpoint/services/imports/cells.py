"""Parsers from a cell's text to a value. Each raises CellError rather than guess."""

import re
import unicodedata
from datetime import date

from openpyxl.cell.cell import ERROR_CODES

from kitpoint.schemas.base import MAX_CODE_LENGTH, MAX_NAME_LENGTH, check_year
from kitpoint.services.imports.problems import CellError

INVISIBLE_PATTERN = re.compile("[\u200b\u200e\u200f\u2060\ufeff]")
# Includes U+FFFD, which an earlier program wrote in place of a letter that it could not decode.
INVALID_CHARACTER_PATTERN = re.compile("[\x00-\x1f\x7f-\x9f\ud800-\udfff\ufffd]")
# The form ="00420", with which some programs keep Excel from dropping leading zeros.
TEXT_FORMULA_PATTERN = re.compile(r'="([^"]*)"')
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
WHOLE_NUMBER_PATTERN = re.compile(r"\+?(?P<digits>\d{1,12}|\d{1,3}( \d{3}){1,3})([.,]0+)?")
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
YEAR_FIRST_DATE_PATTERN = re.compile(r"(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})([ T]00:00(:00)?Z?)?")
YEAR_LAST_DATE_PATTERN = re.compile(r"(\d{1,2})[-/.](\d{1,2})[-/.](\d{4})")

BOOLEANS = {
    **dict.fromkeys(["yes", "y", "true", "1", "x", "si", "sim", "s"], True),
    **dict.fromkeys(["verdadero", "verdadeiro", "active", "activo", "ativo"], True),
    **dict.fromkeys(["no", "n", "false", "0", "nao", "falso"], False),
    **dict.fromkeys(["inactive", "inactivo", "inativo"], False),
}


def clean_cell(text: str) -> str:
    """Drop what a reader of the sheet cannot see: outer, repeated and zero-width spaces."""
    if match := TEXT_FORMULA_PATTERN.fullmatch(text):
        text = match[1]
    if not text.isascii():
        text = unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", text))
    return " ".join(text.split())


def build_word_key(text: str) -> str:
    """Reduce a header or keyword to its lower-case letters and digits, without accents."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))


def parse_text(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise CellError("too_long", f"must have at most {max_length} characters", max_length)
    if INVALID_CHARACTER_PATTERN.search(text):
        raise CellError("invalid_characters", "must not contain control or replacement characters")
    if text in ERROR_CODES:
        raise CellError("formula_error", "must not be the error of a spreadsheet formula")
    return text


def parse_name(text: str) -> str:
    return parse_text(text, MAX_NAME_LENGTH)


def parse_code(text: str) -> str:
    _refuse_scientific_notation(text)
    return parse_text(text, MAX_CODE_LENGTH)


def parse_whole_number(text: str, minimum: int, maximum: int) -> int:
    _refuse_scientific_notation(text)
    if AMBIGUOUS_NUMBER_PATTERN.fullmatch(text):
        raise CellError("ambiguous_number", "must be written without a thousands separator")
    match = WHOLE_NUMBER_PATTERN.fullmatch(text)
    if match is None:
        raise CellError("not_whole_number", "must be a whole number that is not negative")
    number = int(match["digits"].replace(" ", ""))
    if number < minimum:
        raise CellError("too_small", f"must be at least {minimum}", minimum)
    if number > maximum:
        raise CellError("too_large", f"must be at most {maximum}", maximum)
    return number


def parse_boolean(text: str) -> bool:
    value = BOOLEANS.get(build_word_key(text))
    if value is None:
        raise CellError("not_yes_or_no", "must be yes or no")
    return value


def parse_date(text: str) -> date:
    if match := YEAR_FIRST_DATE_PATTERN.fullmatch(text):
        year, month, day = map(int, match.group(1, 2, 3))
    elif match := YEAR_LAST_DATE_PATTERN.fullmatch(text):
        year = int(match[3])
        month, day = sorted(map(int, match.group(1, 2)))
        if month != day and day <= 12:
            raise CellError("ambiguous_date", "has no clear month; write it as YYYY-MM-DD")
    else:
        raise CellError("invalid_date", "must be a date, written as YYYY-MM-DD")
    try:
        return check_year(date(year, month, day))
    except ValueError as error:
        raise CellError("invalid_date", "must be a date, written as YYYY-MM-DD") from error


def _refuse_scientific_notation(text: str) -> None:
    # A spreadsheet program saves the rounded digits that it shows: 1234 becomes 1.23E+03.
    if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
        raise CellError("scientific_notation", "may have lost digits; format the column as text")
