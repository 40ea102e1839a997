from uuid import uuid4

from hoistbook.members.models import Member, MemberStatus
from hoistbook.shops.models import Plan
from tests.support.builders.mutations import build_mutation
from tests.support.builders.photos import build_create_photo, build_image
from tests.support.errors import get_error
from tests.support.photos import download_image, get_storage_key, post_photo
from tests.support.shops import set_record_fields, set_shop_fields
from tests.support.sync import (
    commit_mutation,
    get_error_codes,
    pull_record,
    push_mutations,
)


def test_photo_is_pending_until_its_file_arrives(photo):
    assert photo.upload_state == "pending"


def test_upload_marks_photo_as_uploaded(uploaded_photo):
    assert uploaded_photo.upload_state == "uploaded"


def test_second_upload_keeps_first_file(mechanic_client, uploaded_photo):
    response = post_photo(mechanic_client, uploaded_photo.id, build_image(size=(9, 9)))

    assert download_image(mechanic_client, get_storage_key(response)).size == (40, 30)


def test_free_shop_cannot_create_photo(admin_client, job):
    response = push_mutations(admin_client, [build_create_photo(job_id=job.id)])

    assert get_error_codes(response) == ["pro_plan_required"]


def test_accepted_photo_uploads_after_downgrade(mechanic_client, photo):
    set_shop_fields(mechanic_client, plan=Plan.FREE)

    response = post_photo(mechanic_client, photo.id, build_image())

    assert response.status_code == 200


def test_downgraded_shop_can_download(admin_client, uploaded_photo):
    set_shop_fields(admin_client, plan=Plan.FREE)

    assert download_image(admin_client, uploaded_photo.storage_key).format == "JPEG"


def test_invoiced_job_locks_photos(mechanic_client, photo, invoiced_job):
    mutations = [
        build_create_photo(job_id=invoiced_job.id),
        build_mutation("photo.delete", photo.id),
    ]

    response = push_mutations(mechanic_client, mutations)

    assert get_error_codes(response) == ["job_invoiced"] * 2


def test_accepted_photo_uploads_after_invoicing(mechanic_client, photo, invoiced_job):
    post_photo(mechanic_client, photo.id, build_image())

    assert pull_record(mechanic_client, photo.id).upload_state == "uploaded"


def test_upload_requires_photo_record(mechanic_client):
    response = post_photo(mechanic_client, uuid4(), build_image())

    assert get_error(response) == (404, "not_found")


def test_upload_requires_photo_id(mechanic_client):
    response = mechanic_client.post("/photos", files={"file": build_image()})

    assert get_error(response) == (422, "invalid_request")


def test_only_author_uploads_file(admin_client, photo):
    response = post_photo(admin_client, photo.id, build_image())

    assert get_error(response) == (403, "forbidden")


def test_author_restores_deleted_photo(mechanic_client, photo):
    commit_mutation(mechanic_client, build_mutation("photo.delete", photo.id))

    photo = commit_mutation(mechanic_client, build_mutation("photo.restore", photo.id))

    assert photo.deleted_at is None


def test_front_desk_cannot_delete_another_members_photo(front_desk_client, photo):
    mutation = build_mutation("photo.delete", photo.id)

    response = push_mutations(front_desk_client, [mutation])

    assert get_error_codes(response) == ["forbidden"]


def test_other_shop_cannot_download(other_shop_client, uploaded_photo):
    response = other_shop_client.get(f"/photos/{uploaded_photo.storage_key}")

    assert get_error(response) == (404, "not_found")


def test_anonymous_client_cannot_download(anonymous_client, uploaded_photo):
    response = anonymous_client.get(f"/photos/{uploaded_photo.storage_key}")

    assert get_error(response) == (401, "unauthenticated")


def test_removed_member_cannot_download(mechanic_client, uploaded_photo):
    member_id = mechanic_client.member_id
    set_record_fields(mechanic_client, Member, member_id, status=MemberStatus.REMOVED)

    response = mechanic_client.get(f"/photos/{uploaded_photo.storage_key}")

    assert get_error(response) == (403, "not_a_member")


def test_download_refuses_relative_key(other_shop_client, uploaded_photo):
    key = f"{other_shop_client.shop_id}/%2E%2E/{uploaded_photo.storage_key}"

    response = other_shop_client.get(f"/photos/{key}")

    assert get_error(response) == (422, "invalid_request")
