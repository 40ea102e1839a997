"""Validates uploads and re-encodes them upright, without their metadata."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from hoistbook.errors import ApiError, ErrorCode

MAX_BYTE_COUNT = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]

PHOTO_MAX_EDGE = 2048
THUMBNAIL_MAX_EDGE = 512
LOGO_MAX_EDGE = 600
JPEG_QUALITY = 82


@dataclass(frozen=True)
class EncodedPhoto:
    full_size: bytes
    thumbnail: bytes


def decode_image(content: bytes, *, max_edge: int) -> Image.Image:
    """Return upright RGBA pixels. The limits are checked before any is decoded."""
    if len(content) > MAX_BYTE_COUNT:
        message = f"byte_count={len(content)}; the limit is {MAX_BYTE_COUNT}"
        raise ApiError(ErrorCode.IMAGE_FILE_TOO_LARGE, message)
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            source.thumbnail((max_edge, max_edge))
            image = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = f"pixel_count exceeds the limit of {MAX_PIXEL_COUNT}"
        raise ApiError(ErrorCode.IMAGE_RESOLUTION_TOO_HIGH, message) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = f"file is not a complete image; expected one of {ACCEPTED_FORMATS}"
        raise ApiError(ErrorCode.INVALID_IMAGE, message) from error
    # Phones capture in Display P3, which looks washed out without its profile.
    is_rgb = source.mode in ("RGB", "RGBA")
    image.info = {"icc_profile": source.info.get("icc_profile") if is_rgb else None}
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    opaque_image = Image.new("RGB", image.size, "white")
    opaque_image.paste(image, mask=image)
    output = BytesIO()
    opaque_image.save(
        output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"]
    )
    return output.getvalue()


def encode_photo(content: bytes) -> EncodedPhoto:
    image = decode_image(content, max_edge=PHOTO_MAX_EDGE)
    full_size = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_MAX_EDGE, THUMBNAIL_MAX_EDGE))
    return EncodedPhoto(full_size=full_size, thumbnail=encode_jpeg(image))


def encode_logo(content: bytes) -> bytes:
    """Return a PNG, which keeps transparency."""
    output = BytesIO()
    decode_image(content, max_edge=LOGO_MAX_EDGE).save(output, "PNG")
    return output.getvalue()
