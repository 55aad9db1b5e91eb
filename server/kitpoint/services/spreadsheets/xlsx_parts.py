"""The fixed XML of an XLSX package (ECMA-376), around the rows that `xlsx_writer` streams."""

from collections.abc import Sequence
from xml.sax.saxutils import quoteattr

from kitpoint.services.spreadsheets.table import Column

_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'
_SPREADSHEET_NAMESPACE = "http://schemas.openxmlformats.org/spreadsheetml/2006/main"
_PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006"
_RELATIONSHIP_NAMESPACE = "http://schemas.openxmlformats.org/officeDocument/2006/relationships"
_CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml"

# Indexes into <cellXfs> below.
HEADER_STYLE = 1
TEXT_STYLE = 2
DATE_STYLE = 3
DATETIME_STYLE = 4

# Number format 49 is the built-in "Text", which keeps 00420 as it is when a user edits the cell.
_STYLES = f"""{_DECLARATION}<styleSheet xmlns="{_SPREADSHEET_NAMESPACE}">
<numFmts count="2">
  <numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd"/>
  <numFmt numFmtId="165" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/>
</numFmts>
<fonts count="2">
  <font><sz val="11"/><name val="Calibri"/></font>
  <font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="2">
  <fill><patternFill patternType="none"/></fill>
  <fill><patternFill patternType="gray125"/></fill>
</fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
  <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
  <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
  <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  <xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
  <xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>"""

SHEET_END = "</sheetData></worksheet>"


def get_sheet_path(sheet_number: int) -> str:
    return f"xl/worksheets/sheet{sheet_number}.xml"


def build_sheet_start(columns: Sequence[Column]) -> str:
    """Return a worksheet's XML up to its first row, with the header row frozen."""
    widths = "".join(
        f'<col min="{number}" max="{number}" width="{column.width_in_characters}" customWidth="1"/>'
        for number, column in enumerate(columns, start=1)
    )
    return (
        f'{_DECLARATION}<worksheet xmlns="{_SPREADSHEET_NAMESPACE}">'
        '<sheetViews><sheetView workbookViewId="0">'
        '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>'
        f"</sheetView></sheetViews><cols>{widths}</cols><sheetData>"
    )


def build_package_parts(title: str, sheet_count: int) -> dict[str, str]:
    """Return the XML of every part but the worksheets, by path in the archive."""
    sheet_numbers = range(1, sheet_count + 1)
    sheets = [("worksheet", get_sheet_path(number)) for number in sheet_numbers]
    workbook_parts = [*sheets, ("styles", "xl/styles.xml")]
    return {
        "[Content_Types].xml": _build_content_types(
            [("sheet.main", "xl/workbook.xml"), *workbook_parts]
        ),
        "_rels/.rels": _build_relationships([("officeDocument", "xl/workbook.xml")]),
        "xl/workbook.xml": _build_workbook(title, sheet_numbers),
        "xl/_rels/workbook.xml.rels": _build_relationships(workbook_parts),
        "xl/styles.xml": _STYLES,
    }


def _build_content_types(parts: Sequence[tuple[str, str]]) -> str:
    overrides = "".join(
        f'<Override PartName="/{path}" ContentType="{_CONTENT_TYPE_PREFIX}.{part_type}+xml"/>'
        for part_type, path in parts
    )
    return (
        f'{_DECLARATION}<Types xmlns="{_PACKAGE_NAMESPACE}/content-types">'
        '<Default Extension="rels"'
        ' ContentType="application/vnd.openxmlformats-package.relationships+xml"/>'
        f'<Default Extension="xml" ContentType="application/xml"/>{overrides}</Types>'
    )


def _build_relationships(parts: Sequence[tuple[str, str]]) -> str:
    relationships = "".join(
        f'<Relationship Id="rId{number}" Type="{_RELATIONSHIP_NAMESPACE}/{part_type}"'
        f' Target="/{path}"/>'
        for number, (part_type, path) in enumerate(parts, start=1)
    )
    return (
        f'{_DECLARATION}<Relationships xmlns="{_PACKAGE_NAMESPACE}/relationships">'
        f"{relationships}</Relationships>"
    )


def _build_workbook(title: str, sheet_numbers: range) -> str:
    sheets = "".join(
        f"<sheet name={quoteattr(title if number == 1 else f'{title} {number}')}"
        f' sheetId="{number}" r:id="rId{number}"/>'
        for number in sheet_numbers
    )
    return (
        f'{_DECLARATION}<workbook xmlns="{_SPREADSHEET_NAMESPACE}"'
        f' xmlns:r="{_RELATIONSHIP_NAMESPACE}">'
        f"<bookViews><workbookView/></bookViews><sheets>{sheets}</sheets></workbook>"
    )
