import hashlib
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from vanloom.errors import ApiError
from vanloom.storage.file_storage import FileStorage

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
STORED_SIZE_PX = 800
IMAGE_MEDIA_TYPE = "image/webp"
IMAGE_KEY_PATTERN = r"^[0-9a-f]{64}\.webp$"


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


def store_image(storage: FileStorage, upload: bytes) -> str:
    """Return the stored photo's key. Re-encoding drops metadata and any embedded content."""
    try:
        content = _convert_to_webp(upload)
    except UnidentifiedImageError as error:
        raise InvalidImageError("The file is not a JPEG, PNG or WebP image") from error
    except Image.DecompressionBombError as error:
        raise InvalidImageError(f"The image exceeds {MAX_MEGAPIXELS} megapixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError("The image is damaged or incomplete") from error
    image_key = f"{hashlib.sha256(content).hexdigest()}.webp"
    storage.write_file(image_key, content, IMAGE_MEDIA_TYPE)
    return image_key


def _convert_to_webp(upload: bytes) -> bytes:
    with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        image.thumbnail((STORED_SIZE_PX, STORED_SIZE_PX))
        output = BytesIO()
        ImageOps.exif_transpose(image).convert("RGBA").save(output, "WEBP")
    return output.getvalue()
