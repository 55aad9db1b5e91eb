"""Writes the face photos that the demo site, the preview and the browser tests use.

The repository holds no face photo. These come from two public-domain portraits that the
development packages ship. A probe is a transformed copy, never the enrolment file itself.
"""

import sys
from pathlib import Path

from matplotlib.cbook import get_sample_data
from PIL import Image, ImageEnhance, ImageOps
from skimage import data

ASTRONAUT_CROP = (115, 0, 335, 293)
PHOTO_SIZE = (720, 960)


def transform_photo(photo: Image.Image, angle: float, brightness: float) -> Image.Image:
    rotated = photo.rotate(angle, Image.Resampling.BICUBIC)
    cropped = ImageOps.fit(rotated, PHOTO_SIZE, bleed=0.04)
    return ImageEnhance.Brightness(cropped).enhance(brightness)


def write_sample_faces(output_directory: Path) -> None:
    portraits = {
        "enrolled": Image.fromarray(data.astronaut()).crop(ASTRONAUT_CROP),
        "stranger": Image.open(get_sample_data("grace_hopper.jpg")),
    }
    output_directory.mkdir(parents=True, exist_ok=True)
    for name, portrait in portraits.items():
        photo = ImageOps.fit(portrait, PHOTO_SIZE, Image.Resampling.LANCZOS)
        photo.save(output_directory / f"{name}-1.jpg", quality=90)
        transform_photo(photo, -2, 0.92).save(output_directory / f"{name}-2.jpg", quality=90)
        transform_photo(photo, 3, 1.08).save(output_directory / f"{name}-probe.jpg", quality=85)
    Image.new("RGB", PHOTO_SIZE, "#3B4754").save(output_directory / "no-face.jpg")


if __name__ == "__main__":
    write_sample_faces(Path(sys.argv[1]))
