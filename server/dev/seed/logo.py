from functools import cache
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw

from hoistbook.adapters.object_store import ObjectStore
from hoistbook.photos.models import Logo
from hoistbook.photos.storage_keys import get_logo_key
from hoistbook.sync.transaction import ShopTransaction

CANVAS_SIZE = 768
SUPERSAMPLING_FACTOR = 3
BACKGROUND_COLOR = "#023E8A"
ACCENT_COLOR = "#00B4D8"
LETTER_N_VERTICES = [
    (272, 510),
    (272, 258),
    (340, 258),
    (432, 400),
    (432, 258),
    (496, 258),
    (496, 510),
    (428, 510),
    (336, 368),
    (336, 510),
]


@cache
def draw_logo() -> bytes:
    """Draw an N inside a hexagonal nut, as a PNG."""
    image = Image.new("RGBA", (CANVAS_SIZE, CANVAS_SIZE))
    center = (CANVAS_SIZE / 2, CANVAS_SIZE / 2)
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((0, 0, *image.size), radius=160, fill=BACKGROUND_COLOR)
    draw.regular_polygon((center, 300), n_sides=6, rotation=30, fill=ACCENT_COLOR)
    draw.circle(center, radius=212, fill=BACKGROUND_COLOR)
    draw.polygon(LETTER_N_VERTICES, fill="white")
    output = BytesIO()
    image.reduce(SUPERSAMPLING_FACTOR).save(output, "PNG")
    return output.getvalue()


def seed_logo(transaction: ShopTransaction, object_store: ObjectStore) -> None:
    logo_id = uuid4()
    storage_key = get_logo_key(transaction.shop_id, logo_id)
    object_store.put_object(storage_key, draw_logo(), content_type="image/png")
    transaction.session.add(
        Logo(shop_id=transaction.shop_id, id=logo_id, storage_key=storage_key)
    )
    transaction.get_shop().logo_key = storage_key
