"""The mutation types that devices push, and the feature that applies each."""

from typing import Annotated, assert_never

from pydantic import Field

from hoistbook.bookings.schemas import BookingMutation
from hoistbook.bookings.service import apply_booking_mutation
from hoistbook.customers.schemas import CustomerMutation
from hoistbook.customers.service import apply_customer_mutation
from hoistbook.dyno.schemas import DynoRunMutation
from hoistbook.dyno.service import apply_dyno_run_mutation
from hoistbook.jobs.schemas import JobMutation
from hoistbook.jobs.service import apply_job_mutation
from hoistbook.labour.schemas import LabourEntryMutation
from hoistbook.labour.service import apply_labour_entry_mutation
from hoistbook.notes.schemas import NoteMutation
from hoistbook.notes.service import apply_note_mutation
from hoistbook.parts.schemas import PartLineMutation
from hoistbook.parts.service import apply_part_line_mutation
from hoistbook.photos.schemas import PhotoMutation
from hoistbook.photos.service import apply_photo_mutation
from hoistbook.shops.schemas import UpdateShop
from hoistbook.shops.updates import update_shop
from hoistbook.sms.mutations import apply_sms_message_mutation
from hoistbook.sms.schemas import SmsMessageMutation
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.schemas import VehicleMutation
from hoistbook.vehicles.service import apply_vehicle_mutation

Mutation = Annotated[
    BookingMutation
    | CustomerMutation
    | DynoRunMutation
    | JobMutation
    | LabourEntryMutation
    | NoteMutation
    | PartLineMutation
    | PhotoMutation
    | SmsMessageMutation
    | UpdateShop
    | VehicleMutation,
    Field(discriminator="type"),
]


def apply_mutation(transaction: ShopTransaction, mutation: Mutation) -> None:
    if isinstance(mutation, BookingMutation):
        apply_booking_mutation(transaction, mutation)
    elif isinstance(mutation, CustomerMutation):
        apply_customer_mutation(transaction, mutation)
    elif isinstance(mutation, DynoRunMutation):
        apply_dyno_run_mutation(transaction, mutation)
    elif isinstance(mutation, JobMutation):
        apply_job_mutation(transaction, mutation)
    elif isinstance(mutation, LabourEntryMutation):
        apply_labour_entry_mutation(transaction, mutation)
    elif isinstance(mutation, NoteMutation):
        apply_note_mutation(transaction, mutation)
    elif isinstance(mutation, PartLineMutation):
        apply_part_line_mutation(transaction, mutation)
    elif isinstance(mutation, PhotoMutation):
        apply_photo_mutation(transaction, mutation)
    elif isinstance(mutation, SmsMessageMutation):
        apply_sms_message_mutation(transaction, mutation)
    elif isinstance(mutation, UpdateShop):
        update_shop(transaction, mutation)
    elif isinstance(mutation, VehicleMutation):
        apply_vehicle_mutation(transaction, mutation)
    else:
        assert_never(mutation)
