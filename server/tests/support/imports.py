import io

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
