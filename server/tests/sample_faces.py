"""JPEG photos built from the two public-domain portraits that dev packages ship.

Usage: python tests/sample_faces.py OUTPUT_DIRECTORY
"""

import io
import sys
from functools import cache
from pathlib import Path

from matplotlib import cbook
from PIL import ExifTags, Image, ImageEnhance, ImageOps
from skimage import data

PHOTO_SIZE = (640, 640)

# Square crops in which the face fills as much of the frame as the app's oval guide asks for.
PORTRAIT_LOADERS = {
    "astronaut": lambda: Image.fromarray(data.astronaut()).crop((105, 5, 345, 245)),
    "grace_hopper": lambda: Image.open(
        cbook.get_sample_data("grace_hopper.jpg", asfileobj=False)
    ).crop((45, 0, 485, 440)),
}

# A probe is never the enrolment file itself, which would match at distance 0.
VARIANT_TRANSFORMS = {
    "enrolment": lambda image: image,
    "second_enrolment": lambda image: ImageEnhance.Contrast(ImageOps.crop(image, 16)).enhance(0.9),
    "probe": lambda image: ImageEnhance.Brightness(
        ImageOps.crop(image.rotate(5, Image.Resampling.BICUBIC), 32)
    ).enhance(1.15),
}


def encode_jpeg(image, **options):
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=85, **options)
    return buffer.getvalue()


def encode_exif_rotated_jpeg(image):
    """Return what an upright phone saves: rotated pixels, and an orientation tag."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_jpeg(image.transpose(Image.Transpose.ROTATE_90), exif=exif)


@cache
def build_photo(name, variant):
    portrait = PORTRAIT_LOADERS[name]().convert("RGB").resize(PHOTO_SIZE)
    return encode_jpeg(VARIANT_TRANSFORMS[variant](portrait).resize(PHOTO_SIZE))


def build_faceless_photo():
    return encode_jpeg(Image.linear_gradient("L").resize(PHOTO_SIZE))


def write_photos(output_directory):
    output_directory.mkdir(parents=True, exist_ok=True)
    (output_directory / "faceless.jpg").write_bytes(build_faceless_photo())
    for name in PORTRAIT_LOADERS:
        for variant in VARIANT_TRANSFORMS:
            (output_directory / f"{name}-{variant}.jpg").write_bytes(build_photo(name, variant))


if __name__ == "__main__":
    write_photos(Path(sys.argv[1]))
