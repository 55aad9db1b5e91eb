"""A4 pages of wrapped text in columns, on top of fpdf2."""

import sys
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from fpdf import FPDF
from fpdf.enums import Align, MethodReturnValue, TextMode
from fpdf.fonts import TTFFont

type Color = tuple[int, int, int]

# Installed by the conda package font-ttf-dejavu-sans-mono. It covers Latin, Greek and Cyrillic.
FONT_PATH = Path(sys.prefix) / "fonts" / "DejaVuSans.ttf"

# Lengths are in millimetres.
MARGIN = 15.0
CONTENT_WIDTH = 180.0
CONTENT_TOP = 18.0
CONTENT_BOTTOM = 277.0
CELL_PADDING = 2.0

RULE_COLOR: Color = (208, 210, 218)

_LINE_HEIGHT_PER_POINT = 0.48
_BOLD_STROKE_PER_POINT = 0.011
_RIGHT_TO_LEFT_CLASSES = {"R", "AL"}


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: Color
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        return self.size * _LINE_HEIGHT_PER_POINT


@dataclass(frozen=True)
class TextRow:
    """Cells side by side, each already wrapped to its column."""

    cell_lines: Sequence[Sequence[str]]
    column_widths: Sequence[float]
    style: TextStyle
    vertical_padding: float
    background: Color | None

    @property
    def line_count(self) -> int:
        return max(len(lines) for lines in self.cell_lines)

    @property
    def height(self) -> float:
        return self.line_count * self.style.line_height + 2 * self.vertical_padding


class Canvas:
    def __init__(self) -> None:
        self.pdf = FPDF(format="A4")
        self.pdf.add_font("body", fname=FONT_PATH)
        self.pdf.set_font("body")
        self.pdf.set_auto_page_break(False)
        # fpdf2 would otherwise replace "{nb}" in users' text with the page count.
        self.pdf.alias_nb_pages("")
        self.pdf.c_margin = CELL_PADDING
        self.has_code_point_escapes = False
        # Wrapping is slow, and declarations and headers repeat in every movement.
        self.wrap_text = cache(self._wrap_text)
        self.add_page()

    def add_page(self) -> None:
        self.pdf.add_page()
        self.y = CONTENT_TOP

    def reserve_height(self, height: float) -> None:
        """Start a new page unless `height` fits on this one."""
        if self.y + height > CONTENT_BOTTOM and self.y > CONTENT_TOP:
            self.add_page()

    def build_row(
        self,
        texts: Sequence[str],
        style: TextStyle,
        column_widths: Sequence[float] = (CONTENT_WIDTH,),
        vertical_padding: float = 0.6,
        background: Color | None = None,
    ) -> TextRow:
        cell_lines = [
            self.wrap_text(text, style, width)
            for text, width in zip(texts, column_widths, strict=True)
        ]
        return TextRow(cell_lines, column_widths, style, vertical_padding, background)

    def _wrap_text(self, text: str, style: TextStyle, width: float) -> list[str]:
        printable_text = self._escape_unprintable_characters(text)
        self.pdf.set_font_size(style.size)
        fits_on_one_line = self.pdf.get_string_width(printable_text) <= width - 2 * CELL_PADDING
        if fits_on_one_line and "\n" not in printable_text:
            return [printable_text]
        lines = self.pdf.multi_cell(
            width, text=printable_text, align="L", dry_run=True, output=MethodReturnValue.LINES
        )
        assert isinstance(lines, list)
        return lines

    def draw_row(self, row: TextRow) -> None:
        """Draw `row` at the cursor. A row that is taller than a page continues on the next."""
        self.reserve_height(row.height)
        if row.background is not None:
            with self.pdf.local_context(fill_color=row.background):
                height = min(row.height, CONTENT_BOTTOM - self.y)
                self.pdf.rect(MARGIN, self.y, CONTENT_WIDTH, height, style="F")
        self.y += row.vertical_padding
        for line_index in range(row.line_count):
            self.reserve_height(row.style.line_height)
            x = MARGIN
            for lines, width in zip(row.cell_lines, row.column_widths, strict=True):
                if line_index < len(lines):
                    self.draw_line(lines[line_index], row.style, x, self.y)
                x += width
            self.y += row.style.line_height
        self.y += row.vertical_padding

    def draw_line(
        self, line: str, style: TextStyle, x: float, y: float, align: Align = Align.L
    ) -> None:
        """Draw one line from `wrap_text` between (`x`, `y`) and the right margin."""
        # The font package has no bold face, so bold text is outlined as well as filled.
        with self.pdf.local_context(
            font_size_pt=style.size,
            text_color=style.color,
            draw_color=style.color,
            text_mode=TextMode.FILL_STROKE if style.is_bold else TextMode.FILL,
            line_width=style.size * _BOLD_STROKE_PER_POINT,
        ):
            self.pdf.set_xy(x, y)
            self.pdf.cell(MARGIN + CONTENT_WIDTH - x, style.line_height, line, align=align)

    def draw_rule(self, y: float, x: float = MARGIN, width: float = CONTENT_WIDTH) -> None:
        with self.pdf.local_context(draw_color=RULE_COLOR, line_width=0.15):
            self.pdf.line(x, y, x + width, y)

    def _escape_unprintable_characters(self, text: str) -> str:
        """Replace each character that would be lost or misplaced with its code point."""
        normalized_text = unicodedata.normalize("NFC", text).replace("\r\n", "\n").expandtabs(1)
        printable_text = "".join(
            character if self._is_printable(character) else f"[U+{ord(character):04X}]"
            for character in normalized_text
        )
        self.has_code_point_escapes |= printable_text != normalized_text
        return printable_text

    def _is_printable(self, character: str) -> bool:
        if character == "\n":
            return True
        font = self.pdf.current_font
        assert isinstance(font, TTFFont)
        return (
            ord(character) in font.cmap
            and not unicodedata.category(character).startswith("C")
            # Without a text shaping engine, right-to-left scripts would print in reverse order.
            and unicodedata.bidirectional(character) not in _RIGHT_TO_LEFT_CLASSES
        )
