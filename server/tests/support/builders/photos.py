from io import BytesIO
from uuid import UUID

from PIL import Image

from tests.support.builders.mutations import build_mutation
from tests.support.clock import START_TIME


def build_create_photo(*, job_id: UUID) -> dict:
    return build_mutation("photo.create", job_id=job_id, taken_at=START_TIME)


def build_image(
    image_format="JPEG", *, mode="RGB", size=(40, 30), color="red", **save_options
) -> bytes:
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **save_options)
    return output.getvalue()
