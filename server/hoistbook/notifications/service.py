"""The recipients and the text of each kind of notification."""

from sqlalchemy import select

from hoistbook.customers.models import Customer
from hoistbook.jobs.models import Job, JobStatus
from hoistbook.members.models import Role
from hoistbook.notifications.outbox import Notification, queue_notification
from hoistbook.sms.models import SmsMessage
from hoistbook.sync.transaction import ShopTransaction
from hoistbook.vehicles.models import Vehicle


def notify_job_assigned(transaction: ShopTransaction, job: Job) -> None:
    """Notify the assignee, if `job` has one and is still open."""
    if job.assigned_member_id is None or job.status != JobStatus.OPEN:
        return
    title = f"{transaction.get_actor().name} assigned you a job"
    notification = build_job_notification(transaction, job, title=title)
    queue_notification(transaction, notification, member_id=job.assigned_member_id)


def notify_job_completed(transaction: ShopTransaction, job: Job) -> None:
    title = f"{transaction.get_actor().name} completed a job"
    notification = build_job_notification(transaction, job, title=title)
    queue_notification(transaction, notification, required_role=Role.FRONT_DESK)


def notify_sms_received(transaction: ShopTransaction, message: SmsMessage) -> None:
    customer_phone = message.customer_phone
    customer_name = transaction.session.scalar(
        select(Customer.name)
        .filter_by(shop_id=transaction.shop_id, phone=customer_phone, deleted_at=None)
        .order_by(Customer.created_at.desc())
        .limit(1)
    )
    notification = Notification(
        title=f"Text from {customer_name or customer_phone}",
        body=message.body,
        data={"customerPhone": customer_phone},
    )
    queue_notification(transaction, notification, required_role=Role.FRONT_DESK)


def build_job_notification(
    transaction: ShopTransaction, job: Job, *, title: str
) -> Notification:
    vehicle = transaction.get_record(Vehicle, job.vehicle_id, include_deleted=True)
    return Notification(
        title=title,
        body=f"{vehicle.registration} · {job.description}",
        data={"jobId": str(job.id)},
    )
