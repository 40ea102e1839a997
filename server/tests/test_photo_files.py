import pytest
from PIL import ExifTags, Image

from hoistbook.photos.images import MAX_BYTE_COUNT
from hoistbook.photos.storage_keys import get_thumbnail_key
from tests.support.builders.photos import build_image
from tests.support.errors import get_error
from tests.support.photos import download_image, post_photo
from tests.support.sync import pull_record

ORIENTATION_ROTATED_90 = 6


def test_large_photo_is_resized(mechanic_client, photo):
    post_photo(mechanic_client, photo.id, build_image(size=(4000, 3000)))

    assert download_image(mechanic_client, photo.storage_key).size == (2048, 1536)


def test_upload_creates_thumbnail(mechanic_client, photo):
    post_photo(mechanic_client, photo.id, build_image(size=(1600, 1200)))

    thumbnail_key = get_thumbnail_key(photo.shop_id, photo.id)
    assert download_image(mechanic_client, thumbnail_key).size == (512, 384)


def test_photo_is_stored_upright(mechanic_client, photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ORIENTATION_ROTATED_90

    post_photo(mechanic_client, photo.id, build_image(size=(40, 30), exif=exif))

    assert download_image(mechanic_client, photo.storage_key).size == (30, 40)


def test_photo_is_stored_without_location(mechanic_client, photo):
    exif = Image.Exif()
    exif[ExifTags.Base.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}

    post_photo(mechanic_client, photo.id, build_image(exif=exif))

    assert not download_image(mechanic_client, photo.storage_key).getexif()


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", build_image(size=(400, 300))[:-500], build_image("TIFF")],
    ids=["empty", "pdf", "truncated", "unsupported format"],
)
def test_upload_refuses_invalid_image(mechanic_client, photo, content):
    response = post_photo(mechanic_client, photo.id, content)

    assert get_error(response) == (415, "invalid_image")


def test_refused_file_marks_photo_as_failed(mechanic_client, photo):
    post_photo(mechanic_client, photo.id, b"text")

    assert pull_record(mechanic_client, photo.id).upload_state == "failed"


def test_failed_photo_can_be_uploaded_again(mechanic_client, photo):
    post_photo(mechanic_client, photo.id, b"text")

    post_photo(mechanic_client, photo.id, build_image())

    assert pull_record(mechanic_client, photo.id).upload_state == "uploaded"


@pytest.mark.parametrize("byte_count", [MAX_BYTE_COUNT + 1, 2 * MAX_BYTE_COUNT])
def test_upload_refuses_file_over_15_mb(mechanic_client, photo, byte_count):
    response = post_photo(mechanic_client, photo.id, bytes(byte_count))

    assert get_error(response) == (413, "image_file_too_large")


def test_upload_refuses_oversized_chunked_body(mechanic_client):
    header = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

    response = mechanic_client.post(
        "/photos",
        content=iter([header, bytes(2 * MAX_BYTE_COUNT)]),
        headers={"Content-Type": "multipart/form-data; boundary=b"},
    )

    assert get_error(response) == (413, "image_file_too_large")


def test_upload_refuses_image_over_50_megapixels(mechanic_client, photo):
    content = build_image("PNG", mode="1", size=(10_000, 5001), color=0)

    response = post_photo(mechanic_client, photo.id, content)

    assert get_error(response) == (413, "image_resolution_too_high")
