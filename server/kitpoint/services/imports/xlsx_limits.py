"""Refuses an oversized workbook from its raw parts, before openpyxl builds objects from them."""

import io
from collections.abc import Iterator
from contextlib import contextmanager
from copy import copy
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from kitpoint.services.imports.problems import build_limit_error, build_unreadable_file_error
from kitpoint.services.imports.sheets import HEADER_SEARCH_ROW_COUNT, MAX_ROW_COUNT

CHUNK_BYTES = 1024 * 1024
MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024
# A sheet of data compresses 10 to 20 times, because every cell has its own reference.
MAX_COMPRESSION_RATIO = 100
# Counting these gives a lower bound of the rows with values. The exact count follows parsing.
FILLED_ROW_ENDINGS = [b"</v></c></row>", b"</is></c></row>"]


@contextmanager
def refuse_corrupt_workbook() -> Iterator[None]:
    try:
        yield
    # openpyxl has no error type for bad input: it lets through those of zipfile, zlib and the XML
    # parser, and KeyError, TypeError and others of its own.
    except Exception as error:
        raise build_unreadable_file_error("file is not a valid XLSX workbook") from error


def check_workbook_limits(data: bytes) -> None:
    with refuse_corrupt_workbook():
        archive = ZipFile(io.BytesIO(data))
    if sum(part.file_size for part in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
        raise build_limit_error("workbook_too_large", "uncompressed bytes", MAX_UNCOMPRESSED_BYTES)
    for part in archive.infolist():
        row_count = sum(
            chunk.count(ending)
            for chunk in _read_chunks(archive, part)
            for ending in FILLED_ROW_ENDINGS
        )
        if row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise build_limit_error("too_many_rows", "rows", MAX_ROW_COUNT)
        if part.file_size > max(part.compress_size * MAX_COMPRESSION_RATIO, CHUNK_BYTES):
            unit = "uncompressed bytes per compressed byte"
            raise build_limit_error("workbook_too_large", unit, MAX_COMPRESSION_RATIO)


def _read_chunks(archive: ZipFile, part: ZipInfo) -> Iterator[bytes]:
    """Refuse a part that exceeds its declared size: `ZipFile.read` would inflate all of it."""
    with refuse_corrupt_workbook():
        # zipfile bounds the output of no other method.
        if part.compress_type not in {ZIP_STORED, ZIP_DEFLATED}:
            raise ValueError(f"compression method {part.compress_type} is not allowed")
        # zipfile stops at the declared size, so one more byte is needed to see a surplus.
        extended_part = copy(part)
        extended_part.file_size += 1
        byte_count = 0
        with archive.open(extended_part) as stream:
            while chunk := stream.read(CHUNK_BYTES):
                byte_count += len(chunk)
                yield chunk
        if byte_count > part.file_size:
            raise ValueError(f"part exceeds its declared size of {part.file_size} bytes")
