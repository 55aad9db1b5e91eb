"""Signature images, whichever pad or program drew them."""

from PIL import Image, ImageOps

MAX_SIGNATURE_SIZE = (1000, 1000)


def flatten_signature(image: Image.Image) -> Image.Image:
    """Decode `image` to greyscale on white, within `MAX_SIGNATURE_SIZE`."""
    strokes = image.convert("LA")
    strokes.thumbnail(MAX_SIGNATURE_SIZE)
    signature = Image.new("L", strokes.size, "white")
    signature.paste(strokes, mask=strokes)
    return signature


def find_stroke_box(signature: Image.Image) -> tuple[int, int, int, int] | None:
    """Return the bounding box of a flattened signature's strokes, or None if it is all white."""
    return ImageOps.invert(signature).getbbox()
