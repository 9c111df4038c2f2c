from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.images import build_image
from vanloom.catalogue.images import InvalidImageError, store_image


def store_and_open(storage, upload):
    return Image.open(BytesIO(storage.read_file(store_image(storage, upload))))


def build_jpeg_with_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return build_image("JPEG", (40, 30), exif=exif)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "RGBA"), ("WEBP", "RGB")],
)
def test_stores_a_reduced_webp(storage, image_format, mode):
    image = store_and_open(storage, build_image(image_format, (1600, 1200), mode))

    assert (image.format, image.size) == ("WEBP", (800, 600))


def test_applies_the_camera_rotation(storage):
    image = store_and_open(storage, build_jpeg_with_exif(ExifTags.Base.Orientation, 6))

    assert image.size == (30, 40)


def test_drops_metadata(storage):
    image = store_and_open(storage, build_jpeg_with_exif(ExifTags.Base.Artist, "Sam Taylor"))

    assert dict(image.getexif()) == {}


@pytest.mark.parametrize(
    ("upload", "expected_cause"),
    [
        pytest.param(b"", "not a JPEG, PNG or WebP", id="empty"),
        pytest.param(b"<svg onload='alert(1)'/>", "not a JPEG, PNG or WebP", id="svg"),
        pytest.param(build_image("GIF"), "not a JPEG, PNG or WebP", id="gif"),
        pytest.param(build_image("JPEG", (400, 400))[:-500], "damaged", id="truncated"),
        pytest.param(build_image("PNG", (8000, 8000), "1"), "50 megapixels", id="oversized"),
    ],
)
def test_refuses_an_upload_with_its_cause(storage, upload, expected_cause):
    with pytest.raises(InvalidImageError, match=expected_cause):
        store_image(storage, upload)
