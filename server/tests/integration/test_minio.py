import socket
from uuid import uuid4

import pytest
from pydantic import SecretStr

from hoistbook.adapters.s3_object_store import S3ObjectStore
from hoistbook.errors import ApiError
from tests.support.builders.photos import build_image
from tests.support.errors import get_error
from tests.support.photos import download_image, post_photo
from tests.support.sync import pull_record


@pytest.fixture
def object_store(minio_settings):
    return S3ObjectStore(minio_settings)


def test_colleague_downloads_uploaded_photo(front_desk_client, uploaded_photo):
    image = download_image(front_desk_client, uploaded_photo.storage_key)

    assert image.size == (40, 30)


def test_absent_object_is_none(object_store):
    assert object_store.find_object(str(uuid4())) is None


def test_delete_objects_removes_only_its_prefix(object_store):
    keys = ["a/photos/1.jpg", "ab/photos/1.jpg"]
    for key in keys:
        object_store.put_object(key, b"content", content_type="image/jpeg")

    object_store.delete_objects("a/")

    assert [object_store.find_object(key) for key in keys] == [None, b"content"]


def test_store_failure_leaves_photo_pending(object_store, mechanic_client, photo):
    object_store.bucket = "absent-bucket"

    response = post_photo(mechanic_client, photo.id, build_image())

    assert get_error(response) == (503, "service_unavailable")
    assert pull_record(mechanic_client, photo.id).upload_state == "pending"


def test_wrong_secret_raises_api_error(minio_settings):
    update = {"s3_secret_access_key": SecretStr("wrong-secret")}
    store = S3ObjectStore(minio_settings.model_copy(update=update))

    with pytest.raises(ApiError, match="Object store error"):
        store.find_object("key")


def test_refused_connection_raises_api_error(minio_settings):
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        _, port = bound_socket.getsockname()
        update = {"s3_endpoint_url": f"http://127.0.0.1:{port}"}
        store = S3ObjectStore(minio_settings.model_copy(update=update))

        with pytest.raises(ApiError, match="Object store error"):
            store.find_object("key")
