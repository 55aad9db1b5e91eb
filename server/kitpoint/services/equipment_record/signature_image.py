import logging
from pathlib import Path

from PIL import Image, ImageOps

logger = logging.getLogger(__name__)

# About 250 dpi at the printed size.
MAX_SIZE_IN_PIXELS = (520, 150)


def load_signature_image(path: Path) -> Image.Image | None:
    """Return the strokes on white, cropped and scaled for print, or None for an unreadable file."""
    try:
        with Image.open(path) as source:
            strokes = source.convert("RGBA")
    except OSError:
        logger.warning("Signature file %s is missing or unreadable", path)
        return None
    image = Image.new("L", strokes.size, "white")
    image.paste(strokes, mask=strokes)
    image = image.crop(ImageOps.invert(image).getbbox())
    image.thumbnail(MAX_SIZE_IN_PIXELS)
    return image
