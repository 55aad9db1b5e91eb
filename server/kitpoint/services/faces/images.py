"""The images that enrolment stores. Re-encoding bounds their size and drops their metadata."""

import base64
import io
import struct

from PIL import Image, ImageOps

from kitpoint.errors import UnprocessableError
from kitpoint.services.faces.encoder import decode_photo
from kitpoint.services.media import IMAGE_DECODING_ERRORS, InvalidImageError, open_image
from kitpoint.services.signatures import find_stroke_box, flatten_signature

REFERENCE_PHOTO_SIZE = (320, 320)


def read_photo(data: bytes) -> Image.Image:
    image = open_image(data)
    try:
        return decode_photo(image)
    # Damaged EXIF data raises the last three.
    except (*IMAGE_DECODING_ERRORS, AttributeError, TypeError, struct.error):
        raise InvalidImageError from None


def encode_reference_photo(portrait: Image.Image) -> bytes:
    return _encode_image(ImageOps.fit(portrait, REFERENCE_PHOTO_SIZE), "JPEG")


def encode_signature(data: bytes) -> bytes:
    """Return the signature as a greyscale PNG on white, or refuse an image without strokes."""
    try:
        signature = flatten_signature(open_image(data))
    except IMAGE_DECODING_ERRORS:
        raise InvalidImageError from None
    if find_stroke_box(signature) is None:
        raise UnprocessableError("blank_signature", "consentSignature has no strokes.")
    return _encode_image(signature, "PNG")


def build_data_uri(mime_type: str, data: bytes) -> str:
    return f"data:{mime_type};base64,{base64.b64encode(data).decode()}"


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    image.info.clear()
    buffer = io.BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()
