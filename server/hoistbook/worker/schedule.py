"""Every scan, with the interval at which Celery beat runs it."""

from datetime import timedelta

from hoistbook.mail.tasks import send_queued_mail
from hoistbook.worker.scans import Scan

INTERVALS_BY_SCAN: dict[Scan, timedelta] = {
    send_queued_mail: timedelta(seconds=10),
}
