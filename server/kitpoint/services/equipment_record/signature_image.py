import logging
from pathlib import Path

from PIL import Image

from kitpoint.services.media import IMAGE_DECODING_ERRORS
from kitpoint.services.signatures import find_stroke_box, flatten_signature

logger = logging.getLogger(__name__)

# About 250 dpi at the printed size.
MAX_SIZE_IN_PIXELS = (520, 150)


def load_signature_image(path: Path) -> Image.Image | None:
    """Return the strokes cropped and scaled for print, or None for an unreadable or blank file."""
    try:
        with Image.open(path) as source:
            signature = flatten_signature(source)
    except IMAGE_DECODING_ERRORS:
        logger.warning("Signature file %s is missing or unreadable", path)
        return None
    stroke_box = find_stroke_box(signature)
    if stroke_box is None:
        return None
    strokes = signature.crop(stroke_box)
    strokes.thumbnail(MAX_SIZE_IN_PIXELS)
    return strokes
