"""Image limits, and the file store for signatures and photos."""

import io
import logging
import os
import shutil
import tempfile
import warnings
from contextlib import suppress
from pathlib import Path
from uuid import UUID

from PIL import Image
from werkzeug.datastructures import FileStorage

from kitpoint.errors import PayloadTooLargeError, ServiceUnavailableError, UnprocessableError
from kitpoint.settings import get_settings

logger = logging.getLogger(__name__)

MAX_IMAGE_BYTES = 10 * 1024 * 1024
MAX_IMAGE_PIXELS = 50_000_000
# Pillow's decoders report corrupt data with any of these.
IMAGE_DECODING_ERRORS = (OSError, SyntaxError, ValueError, EOFError)

# `open_image` enforces a lower limit than the one that Pillow warns about.
warnings.simplefilter("ignore", Image.DecompressionBombWarning)


class InvalidImageError(UnprocessableError):
    def __init__(self) -> None:
        super().__init__("invalid_image", "The file is not a complete JPEG or PNG image.")


class TooManyPixelsError(PayloadTooLargeError):
    def __init__(self) -> None:
        message = f"The image exceeds the limit of {MAX_IMAGE_PIXELS} pixels."
        super().__init__("image_too_large", message, {"maxPixels": MAX_IMAGE_PIXELS})


def read_upload(upload: FileStorage) -> bytes:
    content = upload.stream.read(MAX_IMAGE_BYTES + 1)
    if len(content) > MAX_IMAGE_BYTES:
        message = f"The image exceeds the limit of {MAX_IMAGE_BYTES} bytes."
        raise PayloadTooLargeError("image_too_large", message, {"maxBytes": MAX_IMAGE_BYTES})
    return content


def open_image(content: bytes) -> Image.Image:
    """Read the header of a JPEG or PNG image and check its size. No pixel is decoded."""
    try:
        image = Image.open(io.BytesIO(content), formats=("JPEG", "PNG"))
    except Image.DecompressionBombError:
        raise TooManyPixelsError from None
    except IMAGE_DECODING_ERRORS:
        raise InvalidImageError from None
    if image.width * image.height > MAX_IMAGE_PIXELS:
        raise TooManyPixelsError
    return image


def verify_image(content: bytes) -> str:
    """Check that `content` is a complete image, in little memory. Return its MIME type."""
    image = open_image(content)
    try:
        if image.format == "PNG":
            image.verify()
            return "image/png"
        # `verify` reads only a JPEG's header; decoding at the smallest scale reads all of it.
        image.draft("L", (1, 1))
        image.load()
    except (*IMAGE_DECODING_ERRORS, IndexError):
        raise InvalidImageError from None
    return "image/jpeg"


def get_employee_media_directory(employee_id: UUID) -> Path:
    """Return the directory of all files about one employee, so that erasure is one deletion."""
    return get_settings().media_directory.absolute() / "employees" / str(employee_id)


def get_movement_media_path(employee_id: UUID, movement_id: UUID, media_id: UUID) -> Path:
    return get_employee_media_directory(employee_id) / f"{movement_id}_{media_id}"


def delete_employee_media(employee_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_employee_media_directory(employee_id))


def store_file(path: Path, content: bytes) -> None:
    """Write `path` durably and atomically: a reader finds all of `content`, or no file."""
    try:
        create_directory(path.parent)
        with tempfile.NamedTemporaryFile(
            dir=path.parent, suffix=".partial", delete_on_close=False
        ) as temporary_file:
            temporary_file.write(content)
            temporary_file.flush()
            os.fsync(temporary_file.fileno())
            os.replace(temporary_file.name, path)
        sync_directory(path.parent)
    except OSError as error:
        logger.error("Cannot write to the media directory: %s", error.strerror)
        raise ServiceUnavailableError("service_unavailable", "Cannot store the file.") from None


def create_directory(directory: Path) -> None:
    if directory.is_dir():
        return
    create_directory(directory.parent)
    directory.mkdir(exist_ok=True)
    sync_directory(directory.parent)


def sync_directory(directory: Path) -> None:
    """Flush the directory's entries, without which a new name can be lost in a power cut."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
