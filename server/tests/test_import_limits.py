"""Files that are small to upload and large to parse."""

import tracemalloc
from zipfile import ZIP_BZIP2

from kitpoint.api.routing import MEGABYTE
from tests.support.imports import build_inflated_workbook, list_errors, post_import

STYLES = ("xl/styles.xml", "cellXfs")


def measure_peak_bytes(client, content):
    tracemalloc.start()
    try:
        post_import(client, "employees", content, dry_run=True)
        return tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


def test_highly_compressed_workbook_is_refused(admin_client):
    content = build_inflated_workbook(*STYLES, b" " * (2 * MEGABYTE))

    response = post_import(admin_client, "employees", content)

    assert (response.status_code, response.json["details"]) == (413, {"limit": 100})


def test_small_part_may_be_highly_compressed(admin_client):
    content = build_inflated_workbook(*STYLES, b" " * (MEGABYTE // 2))

    assert post_import(admin_client, "employees", content).json["createdCount"] == 1


def test_part_is_not_inflated_past_its_declared_size(admin_client):
    content = build_inflated_workbook(*STYLES, bytes(20 * MEGABYTE), declared_bytes=1000)

    assert measure_peak_bytes(admin_client, content) < 10 * MEGABYTE


def test_workbook_must_use_the_compression_of_the_xlsx_format(admin_client):
    content = build_inflated_workbook(*STYLES, b"", compression=ZIP_BZIP2)

    assert post_import(admin_client, "employees", content).json["code"] == "unreadable_file"


def test_ignored_csv_columns_are_not_kept_in_memory(admin_client):
    extra_cells = ",ab" * 200
    rows = "".join(f"{index},Ana{extra_cells}\n" for index in range(2000))
    content = f"badge,name{extra_cells}\n{rows}"

    assert measure_peak_bytes(admin_client, content) < 10 * len(content)


def test_csv_line_of_over_a_million_characters_is_reported(admin_client):
    response = post_import(admin_client, "employees", "badge,name\n7,Ana" + "," * 1_000_000)

    assert list_errors(response) == [(2, None, "malformed_row")]
