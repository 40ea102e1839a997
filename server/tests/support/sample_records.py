"""One record of every type, and one valid mutation of every type that targets them.

Ids are unique only within a shop, so every populated shop uses the same constants.
"""

from datetime import date
from uuid import UUID

from hoistbook.shops.models import Plan, Shop
from hoistbook.sync.schemas import mutation_adapter
from tests.support.builders.bookings import (
    WEEKLY_RULE,
    build_create_booking,
    build_detach_booking,
)
from tests.support.builders.customers import build_create_customer
from tests.support.builders.dyno import build_create_dyno_run
from tests.support.builders.labour import (
    build_create_labour_entry,
    build_start_timer,
    build_stop_timer,
)
from tests.support.builders.mutations import build_mutation
from tests.support.builders.notes import build_create_note
from tests.support.builders.parts import build_create_part_line
from tests.support.builders.photos import build_create_photo
from tests.support.builders.vehicles import build_create_vehicle
from tests.support.shops import MemberClient, set_record_fields
from tests.support.sms import build_create_sms_message
from tests.support.sync import commit_mutations

MUTATION_SCHEMA = mutation_adapter.json_schema()
MUTATION_TYPES = sorted(MUTATION_SCHEMA["discriminator"]["mapping"])

BOOKING_ID = UUID(int=1)
CUSTOMER_ID = UUID(int=2)
DYNO_RUN_ID = UUID(int=3)
JOB_ID = UUID(int=4)
NOTE_ID = UUID(int=5)
PART_LINE_ID = UUID(int=6)
PHOTO_ID = UUID(int=7)
SERIES_ID = UUID(int=8)
SMS_MESSAGE_ID = UUID(int=9)
TIMER_ID = UUID(int=10)
VEHICLE_ID = UUID(int=11)

JOB_FIELDS = {
    "vehicle_id": VEHICLE_ID,
    "customer_id": CUSTOMER_ID,
    "assigned_member_id": None,
    "description": "Replace front brake pads",
    "odometer": None,
}


def populate_shop(admin_client: MemberClient) -> list[UUID]:
    """Move the shop to Pro, add the records, and return their ids."""
    set_record_fields(admin_client, Shop, admin_client.shop_id, plan=Plan.PRO)
    mutations_by_id = {
        CUSTOMER_ID: build_create_customer(),
        VEHICLE_ID: build_create_vehicle(customer_id=CUSTOMER_ID),
        JOB_ID: build_mutation("job.create", **JOB_FIELDS),
        BOOKING_ID: build_create_booking(),
        DYNO_RUN_ID: build_create_dyno_run(job_id=JOB_ID),
        NOTE_ID: build_create_note(job_id=JOB_ID),
        PART_LINE_ID: build_create_part_line(job_id=JOB_ID, unit_price="100.00"),
        PHOTO_ID: build_create_photo(job_id=JOB_ID),
        SERIES_ID: build_create_booking(recurrence_rule=WEEKLY_RULE),
        SMS_MESSAGE_ID: build_create_sms_message(),
        TIMER_ID: build_start_timer(job_id=JOB_ID),
    }
    mutations = [
        mutation | {"recordId": record_id}
        for record_id, mutation in mutations_by_id.items()
    ]
    commit_mutations(admin_client, mutations)
    return list(mutations_by_id)


def build_sample_mutations(*, shop_id: UUID, member_id: UUID) -> dict[str, dict]:
    """Return the mutations by type, in an order in which all of them are valid."""
    mutations = [
        build_create_booking(vehicle_id=VEHICLE_ID),
        build_detach_booking(series_id=SERIES_ID, original_date=date(2027, 1, 19)),
        build_mutation("booking.update", BOOKING_ID, duration_min=90),
        build_mutation("booking.delete", BOOKING_ID),
        build_mutation("booking.restore", BOOKING_ID),
        build_mutation("booking.linkJob", BOOKING_ID, job_id=JOB_ID),
        build_mutation("bookingJob.create", **JOB_FIELDS),
        build_create_customer(),
        build_mutation("customer.update", CUSTOMER_ID, name="Priya Shah"),
        build_create_dyno_run(job_id=JOB_ID),
        build_mutation("dynoRun.update", DYNO_RUN_ID, at_rpm=5000),
        build_mutation("dynoRun.delete", DYNO_RUN_ID),
        build_mutation("dynoRun.restore", DYNO_RUN_ID),
        build_create_labour_entry(job_id=JOB_ID, member_id=member_id),
        build_start_timer(job_id=JOB_ID),
        build_stop_timer(TIMER_ID),
        build_mutation("labourEntry.update", TIMER_ID, minutes=45),
        build_mutation("labourEntry.delete", TIMER_ID),
        build_mutation("labourEntry.restore", TIMER_ID),
        build_create_note(job_id=JOB_ID),
        build_mutation("note.update", NOTE_ID, body="Front tyres too"),
        build_mutation("note.delete", NOTE_ID),
        build_mutation("note.restore", NOTE_ID),
        build_create_part_line(job_id=JOB_ID),
        build_mutation("partLine.update", PART_LINE_ID, qty="2"),
        build_mutation("partLine.delete", PART_LINE_ID),
        build_mutation("partLine.restore", PART_LINE_ID),
        build_create_photo(job_id=JOB_ID),
        build_mutation("photo.delete", PHOTO_ID),
        build_mutation("photo.restore", PHOTO_ID),
        build_mutation("shop.update", shop_id, name="Harbour Auto"),
        build_create_sms_message(),
        build_mutation("smsMessage.markRead", SMS_MESSAGE_ID),
        build_mutation("smsMessage.retry", SMS_MESSAGE_ID),
        build_create_vehicle(customer_id=CUSTOMER_ID),
        build_mutation("vehicle.update", VEHICLE_ID, year=2020),
        build_mutation("job.create", **JOB_FIELDS),
        build_mutation("job.update", JOB_ID, odometer=1000),
        build_mutation("job.complete", JOB_ID),
        build_mutation("job.reopen", JOB_ID),
        build_mutation("job.delete", JOB_ID),
    ]
    return {mutation["type"]: mutation for mutation in mutations}
