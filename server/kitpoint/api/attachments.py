"""Replies that the client saves as a file."""

from collections.abc import Iterator

from flask import Response

CSV_TYPE = "text/csv"
PDF_TYPE = "application/pdf"
XLSX_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def send_attachment(content: bytes | Iterator[bytes], file_name: str, mime_type: str) -> Response:
    response = Response(content, mimetype=mime_type)
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response
