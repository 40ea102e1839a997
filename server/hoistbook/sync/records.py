"""The record types that devices pull."""

from hoistbook.bookings.models import Booking
from hoistbook.bookings.schemas import BookingRecord
from hoistbook.customers.models import Customer
from hoistbook.customers.schemas import CustomerRecord
from hoistbook.dyno.models import DynoRun
from hoistbook.dyno.schemas import DynoRunRecord
from hoistbook.invoices.models import Invoice, InvoiceEmail
from hoistbook.invoices.schemas import InvoiceEmailRecord, InvoiceRecord
from hoistbook.jobs.models import Job
from hoistbook.jobs.schemas import JobRecord
from hoistbook.labour.models import LabourEntry
from hoistbook.labour.schemas import LabourEntryRecord
from hoistbook.members.models import Member
from hoistbook.members.schemas import MemberRecord
from hoistbook.notes.models import Note
from hoistbook.notes.schemas import NoteRecord
from hoistbook.parts.models import PartLine
from hoistbook.parts.schemas import PartLineRecord
from hoistbook.photos.models import Photo
from hoistbook.photos.schemas import PhotoRecord
from hoistbook.schemas import ApiModel
from hoistbook.shops.models import Shop
from hoistbook.shops.schemas import ShopRecord
from hoistbook.sms.models import BookingReminder, SmsMessage
from hoistbook.sms.schemas import BookingReminderRecord, SmsMessageRecord
from hoistbook.sync.models import SyncedModel
from hoistbook.vehicles.models import Vehicle
from hoistbook.vehicles.schemas import VehicleRecord

SYNCED_MODELS: list[type[SyncedModel]] = [
    Booking,
    BookingReminder,
    Customer,
    DynoRun,
    Invoice,
    InvoiceEmail,
    Job,
    LabourEntry,
    Member,
    Note,
    PartLine,
    Photo,
    Shop,
    SmsMessage,
    Vehicle,
]
MODELS_BY_TABLE_NAME = {model.__tablename__: model for model in SYNCED_MODELS}


class ChangedRecords(ApiModel):
    """One list per synced table, tombstones included."""

    booking_reminders: list[BookingReminderRecord]
    bookings: list[BookingRecord]
    customers: list[CustomerRecord]
    dyno_runs: list[DynoRunRecord]
    invoice_emails: list[InvoiceEmailRecord]
    invoices: list[InvoiceRecord]
    jobs: list[JobRecord]
    labour_entries: list[LabourEntryRecord]
    members: list[MemberRecord]
    notes: list[NoteRecord]
    part_lines: list[PartLineRecord]
    photos: list[PhotoRecord]
    shops: list[ShopRecord]
    sms_messages: list[SmsMessageRecord]
    vehicles: list[VehicleRecord]
