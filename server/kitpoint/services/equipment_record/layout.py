"""Places a record's content on pages. Lengths are in millimetres."""

from collections.abc import Sequence
from dataclasses import replace

from fpdf.enums import Align

from kitpoint.services.equipment_record.canvas import (
    CELL_PADDING,
    CONTENT_BOTTOM,
    CONTENT_WIDTH,
    MARGIN,
    Canvas,
    Color,
    TextRow,
    TextStyle,
)
from kitpoint.services.equipment_record.content import (
    MovementContent,
    RecordContent,
    TableSection,
    TextTable,
)
from kitpoint.services.equipment_record.signature_image import load_signature_image

TEXT_COLOR: Color = (46, 41, 41)
SECONDARY_TEXT_COLOR: Color = (94, 94, 94)
ACCENT_COLOR: Color = (0, 110, 194)
ACCENT_BACKGROUND: Color = (230, 241, 250)
ERROR_COLOR: Color = (179, 38, 30)
ERROR_BACKGROUND: Color = (253, 230, 228)
NEUTRAL_BACKGROUND: Color = (241, 242, 243)

TITLE_STYLE = TextStyle(16, TEXT_COLOR, is_bold=True)
ORGANISATION_STYLE = TextStyle(11, ACCENT_COLOR, is_bold=True)
SECTION_STYLE = TextStyle(11, TEXT_COLOR, is_bold=True)
EMPHASIS_STYLE = TextStyle(9, TEXT_COLOR, is_bold=True)
BODY_STYLE = TextStyle(8.5, TEXT_COLOR)
DECLARATION_STYLE = TextStyle(8, TEXT_COLOR)
CAPTION_STYLE = TextStyle(7, SECONDARY_TEXT_COLOR)
WARNING_STYLE = TextStyle(8, ERROR_COLOR, is_bold=True)

EMPLOYEE_COLUMN_WIDTHS = (72, 36, 48, 24)
TABLE_COLUMN_WIDTHS = (54, 25, 20, 13, 28, 40)
FOOTER_SUMMARY_WIDTH = 145.0
SIGNATURE_WIDTH = 56.0
SIGNATURE_HEIGHT = 15.0
SIGNATURE_BLOCK_HEIGHT = 22.0
SECTION_GAP = 7.0
MOVEMENT_GAP = 3.5


def render_record(content: RecordContent) -> bytes:
    canvas = Canvas()
    canvas.pdf.set_title(f"{content.title}: {content.employee_summary}")
    canvas.pdf.set_author(content.organisation_name)
    canvas.pdf.set_lang(content.language)
    _draw_title_block(canvas, content)
    _draw_table_section(canvas, content.held_equipment)
    _draw_movements(canvas, content)
    if content.closures is not None:
        _draw_table_section(canvas, content.closures)
    if canvas.has_code_point_escapes:
        canvas.y += SECTION_GAP
        canvas.draw_row(canvas.build_row([content.code_point_note], CAPTION_STYLE))
    _draw_footers(canvas, content)
    return bytes(canvas.pdf.output())


def _draw_title_block(canvas: Canvas, content: RecordContent) -> None:
    canvas.draw_row(canvas.build_row([content.organisation_name], ORGANISATION_STYLE))
    canvas.draw_row(canvas.build_row([content.title], TITLE_STYLE))
    canvas.draw_row(canvas.build_row([content.generation_note], CAPTION_STYLE))
    canvas.y += 4
    fields = content.employee_fields
    rows = [
        canvas.build_row(fields.headers, CAPTION_STYLE, EMPLOYEE_COLUMN_WIDTHS),
        canvas.build_row(fields.rows[0], EMPHASIS_STYLE, EMPLOYEE_COLUMN_WIDTHS),
    ]
    for row in rows:
        canvas.draw_row(replace(row, vertical_padding=1.2, background=ACCENT_BACKGROUND))


def _draw_section_heading(canvas: Canvas, heading: str, following_height: float) -> None:
    row = canvas.build_row([heading], SECTION_STYLE, vertical_padding=1.5)
    canvas.y += SECTION_GAP
    canvas.reserve_height(row.height + following_height)
    canvas.draw_row(row)


def _draw_table_section(canvas: Canvas, section: TableSection) -> None:
    _draw_section_heading(canvas, section.heading, following_height=20)
    if section.table.rows:
        _draw_table(canvas, _build_table_rows(canvas, section.table))
    else:
        canvas.draw_row(canvas.build_row([section.empty_note], BODY_STYLE))


def _build_table_rows(canvas: Canvas, table: TextTable) -> list[TextRow]:
    return [
        canvas.build_row(table.headers, CAPTION_STYLE, TABLE_COLUMN_WIDTHS),
        *(
            canvas.build_row(texts, BODY_STYLE, TABLE_COLUMN_WIDTHS, vertical_padding=1)
            for texts in table.rows
        ),
    ]


def _draw_table(canvas: Canvas, rows: Sequence[TextRow]) -> None:
    """Draw the header row `rows[0]` and the rest, repeating the header after a page break."""
    header_row = rows[0]
    for row in rows:
        if row is not header_row and canvas.y + row.height > CONTENT_BOTTOM:
            canvas.add_page()
            canvas.draw_row(header_row)
            canvas.draw_rule(canvas.y)
        canvas.draw_row(row)
        canvas.draw_rule(canvas.y)


def _draw_movements(canvas: Canvas, content: RecordContent) -> None:
    _draw_section_heading(canvas, content.movements_heading, following_height=60)
    if not content.movements:
        canvas.draw_row(canvas.build_row([content.no_movements_note], BODY_STYLE))
    for movement in content.movements:
        _draw_movement(canvas, movement)
        canvas.y += MOVEMENT_GAP


def _draw_movement(canvas: Canvas, movement: MovementContent) -> None:
    heading_rows = _build_heading_rows(canvas, movement)
    table_rows = _build_table_rows(canvas, movement.lines)
    declaration_row = canvas.build_row(
        [movement.declaration],
        DECLARATION_STYLE,
        (CONTENT_WIDTH - SIGNATURE_WIDTH - CELL_PADDING,),
        vertical_padding=2,
    )
    signed_height = max(declaration_row.height, SIGNATURE_BLOCK_HEIGHT)

    # A signature stays on the same page as what was signed, whenever a page can hold both.
    canvas.reserve_height(sum(row.height for row in [*heading_rows, *table_rows]) + signed_height)
    for row in heading_rows:
        canvas.draw_row(row)
    _draw_table(canvas, table_rows)
    canvas.reserve_height(signed_height)
    _draw_signature(canvas, movement)
    canvas.draw_row(declaration_row)
    canvas.y += signed_height - declaration_row.height


def _build_heading_rows(canvas: Canvas, movement: MovementContent) -> list[TextRow]:
    rows = [
        canvas.build_row(
            [movement.heading], EMPHASIS_STYLE, vertical_padding=1.4, background=NEUTRAL_BACKGROUND
        )
    ]
    if movement.status_note is not None:
        rows.append(
            canvas.build_row(
                [movement.status_note],
                WARNING_STYLE,
                vertical_padding=1.2,
                background=ERROR_BACKGROUND,
            )
        )
    details = f"{movement.details}\n{movement.reference}"
    return [*rows, canvas.build_row([details], CAPTION_STYLE, vertical_padding=1.4)]


def _draw_signature(canvas: Canvas, movement: MovementContent) -> None:
    x = MARGIN + CONTENT_WIDTH - SIGNATURE_WIDTH
    top = canvas.y + 1.5
    baseline = top + SIGNATURE_HEIGHT + 0.5
    image = movement.signature_path and load_signature_image(movement.signature_path)
    if image is None:
        note_top = baseline - WARNING_STYLE.line_height - 1
        canvas.draw_line(movement.missing_signature_note, WARNING_STYLE, x, note_top)
    else:
        canvas.pdf.image(image, x, top, SIGNATURE_WIDTH, SIGNATURE_HEIGHT, keep_aspect_ratio=True)
    canvas.draw_rule(baseline, x, SIGNATURE_WIDTH)
    canvas.draw_line(movement.signature_caption, CAPTION_STYLE, x, baseline + 0.5)


def _draw_footers(canvas: Canvas, content: RecordContent) -> None:
    summary_lines = canvas.wrap_text(content.employee_summary, CAPTION_STYLE, FOOTER_SUMMARY_WIDTH)
    page_count = canvas.pdf.pages_count
    top = CONTENT_BOTTOM + 4
    for page in range(1, page_count + 1):
        canvas.pdf.page = page
        canvas.draw_rule(top - 1)
        for index, line in enumerate(summary_lines):
            canvas.draw_line(line, CAPTION_STYLE, MARGIN, top + index * CAPTION_STYLE.line_height)
        page_number = content.page_number_template.format(page=page, page_count=page_count)
        canvas.draw_line(page_number, CAPTION_STYLE, MARGIN, top, Align.R)
