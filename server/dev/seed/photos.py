from datetime import timedelta
from typing import NamedTuple

from dev.seed.photo_drawings import (
    Drawing,
    draw_dyno_graph,
    draw_scored_rotor,
    draw_tyre_tread,
    draw_worn_pads,
    render_drawing,
)
from dev.seed.records import add_backdated_record, derive_record_id
from hoistbook.adapters.object_store import ObjectStore
from hoistbook.dyno.models import DynoRun
from hoistbook.jobs.models import Job
from hoistbook.photos.models import Photo, UploadState
from hoistbook.photos.storage_keys import get_photo_key
from hoistbook.photos.uploads import put_photo_objects
from hoistbook.sync.transaction import ShopTransaction


class PhotoSeed(NamedTuple):
    key: str
    job_key: str
    member_key: str
    drawing: Drawing
    age_minutes: int


PHOTOS = [
    PhotoSeed("rotor", "brakes", "mechanic", draw_scored_rotor, age_minutes=54),
    PhotoSeed("pads", "brakes", "mechanic", draw_worn_pads, age_minutes=53),
    PhotoSeed("tyre", "brakes", "mechanic", draw_tyre_tread, age_minutes=51),
    PhotoSeed("graph", "tune", "secondMechanic", draw_dyno_graph, age_minutes=12),
]


def seed_photos(transaction: ShopTransaction, store: ObjectStore) -> None:
    shop_id = transaction.shop_id
    for seed in PHOTOS:
        age = timedelta(minutes=seed.age_minutes)
        photo_id = derive_record_id(shop_id, Photo, seed.key)
        photo = Photo(
            id=photo_id,
            job_id=derive_record_id(shop_id, Job, seed.job_key),
            storage_key=get_photo_key(shop_id, photo_id),
            upload_state=UploadState.UPLOADED,
            taken_at=transaction.now - age,
        )
        add_backdated_record(transaction, photo, member_key=seed.member_key, age=age)
        put_photo_objects(store, photo, render_drawing(seed.drawing))

    final_run_id = derive_record_id(shop_id, DynoRun, "tune/3")
    final_run = transaction.get_record(DynoRun, final_run_id)
    final_run.photo_id = derive_record_id(shop_id, Photo, "graph")
