"""Finds the largest face in a photo and computes its 128-value embedding with dlib."""

import ctypes
import threading
import warnings
from dataclasses import dataclass
from functools import cache
from types import ModuleType

import dlib
import numpy as np
from PIL import Image, ImageFile, ImageOps

from kitpoint.services.faces.scoring import Vector

MODEL_NAME = "dlib_face_recognition_resnet_model_v1"
EMBEDDING_SIZE = 128

DECODE_SHORT_SIDE = 640
DETECTION_SHORT_SIDE = 320
# Bounds the detector's work on a panorama, whose short side alone says little about its area.
DETECTION_MAX_LONG_SIDE = 960
CROP_PADDING = 0.5
CHIP_SIZE = 150
CHIP_PADDING = 0.25

# dlib's detector and encoder keep scratch state; concurrent calls crash or change results.
_model_lock = threading.Lock()

type Box = tuple[int, int, int, int]


@dataclass(frozen=True)
class DetectedFace:
    embedding: Vector
    portrait: Image.Image
    face_count: int


@cache
def load_face_models() -> ModuleType:
    """Import face_recognition on first use: jobs and commands never need its 100 MB of models."""
    allows_truncated_images = ImageFile.LOAD_TRUNCATED_IMAGES
    with warnings.catch_warnings():
        # setuptools is pinned to a version that has pkg_resources.
        warnings.filterwarnings("ignore", "pkg_resources is deprecated")
        from face_recognition import api

    # The import turns off Pillow's check for truncated files in the whole process.
    ImageFile.LOAD_TRUNCATED_IMAGES = allows_truncated_images
    # The import also loads the 68-point model, which takes 73 MB and is never called.
    api.pose_predictor_68_point = None
    _release_free_memory()
    module: ModuleType = api
    return module


def _release_free_memory() -> None:
    """glibc keeps freed heap pages until `malloc_trim`, which other C libraries lack."""
    c_library = ctypes.CDLL(None)
    if hasattr(c_library, "malloc_trim"):
        c_library.malloc_trim(0)


def decode_photo(image: Image.Image) -> Image.Image:
    """Decode an opened image to upright RGB, at reduced size where JPEG allows it."""
    image.draft("RGB", (DECODE_SHORT_SIDE, DECODE_SHORT_SIDE))
    image.load()
    ImageOps.exif_transpose(image, in_place=True)
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_largest_face(photo: Image.Image) -> DetectedFace | None:
    boxes = _detect_faces(photo)
    if not boxes:
        return None
    left, top, right, bottom = max(boxes, key=lambda box: box[2] - box[0])
    padding = round((right - left) * CROP_PADDING)
    crop_left, crop_top = max(left - padding, 0), max(top - padding, 0)
    portrait = photo.crop(
        (
            crop_left,
            crop_top,
            min(right + padding, photo.width),
            min(bottom + padding, photo.height),
        )
    )
    box_in_portrait = (left - crop_left, top - crop_top, right - crop_left, bottom - crop_top)
    return DetectedFace(_compute_embedding(portrait, box_in_portrait), portrait, len(boxes))


def _detect_faces(photo: Image.Image) -> list[Box]:
    scale = min(DETECTION_SHORT_SIDE / min(photo.size), DETECTION_MAX_LONG_SIDE / max(photo.size))
    size = (max(round(photo.width * scale), 1), max(round(photo.height * scale), 1))
    pixels = np.array(photo.resize(size, Image.Resampling.BILINEAR, reducing_gap=1))
    with _model_lock:
        locations = load_face_models().face_locations(pixels, number_of_times_to_upsample=0)
    return [
        (round(left / scale), round(top / scale), round(right / scale), round(bottom / scale))
        for top, right, bottom, left in locations
    ]


def _compute_embedding(portrait: Image.Image, box: Box) -> Vector:
    pixels = np.array(portrait)
    with _model_lock:
        models = load_face_models()
        # The licence of the 68-point model's training data bars commercial use.
        landmarks = models.pose_predictor_5_point(pixels, dlib.rectangle(*box))
        chip = dlib.get_face_chip(pixels, landmarks, CHIP_SIZE, CHIP_PADDING)
        mirrored_chip = np.ascontiguousarray(chip[:, ::-1])
        embeddings = models.face_encoder.compute_face_descriptor([chip, mirrored_chip])
    mean_embedding: Vector = np.array(embeddings, dtype=np.float32).mean(axis=0)
    return mean_embedding
