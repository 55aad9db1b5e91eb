import io
from zipfile import ZIP_DEFLATED, ZipFile

import openpyxl


def post_import(client, kind, content, dry_run=False):
    data = content.encode() if isinstance(content, str) else content
    return client.post(
        f"/imports/{kind}",
        query_string={"dryRun": dry_run},
        data={"file": (io.BytesIO(data), "file")},
    )


def list_errors(response):
    return [(error["line"], error["field"], error["code"]) for error in response.json["errors"]]


def build_workbook(rows):
    workbook = openpyxl.Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def encode_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_inflated_workbook(
    part_name, parent_tag, padding, declared_bytes=None, compression=ZIP_DEFLATED
):
    """Return a one-employee workbook with `padding` at the end of the element `parent_tag`.

    `declared_bytes` replaces the size that the archive states for the part.
    """
    source = ZipFile(io.BytesIO(encode_workbook(build_workbook([["badge", "name"], [7, "Ana"]]))))
    closing_tag = f"</{parent_tag}>".encode()
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", compression) as archive:
        for name in source.namelist():
            content = source.read(name)
            if name == part_name:
                content = content.replace(closing_tag, padding + closing_tag, 1)
            archive.writestr(name, content)
        if declared_bytes:
            archive.getinfo(part_name).file_size = declared_bytes
    return buffer.getvalue()
