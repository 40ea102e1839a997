"""Every scan, with the interval at which Celery beat runs it."""

from datetime import timedelta

from hoistbook.auth.tasks import delete_expired_sessions, revoke_orphaned_apple_tokens
from hoistbook.billing.tasks import recheck_subscriptions
from hoistbook.live_updates.grants import revoke_stale_broker_grants
from hoistbook.mail.tasks import send_queued_mail
from hoistbook.notifications.tasks import send_queued_notifications
from hoistbook.rate_limits.tasks import delete_expired_counters
from hoistbook.shop_deletion.tasks import purge_deleted_shops
from hoistbook.sms.tasks import queue_due_reminders, send_queued_sms
from hoistbook.worker.scans import Scan

INTERVALS_BY_SCAN: dict[Scan, timedelta] = {
    delete_expired_counters: timedelta(hours=1),
    delete_expired_sessions: timedelta(hours=1),
    purge_deleted_shops: timedelta(minutes=5),
    queue_due_reminders: timedelta(seconds=10),
    recheck_subscriptions: timedelta(minutes=1),
    revoke_orphaned_apple_tokens: timedelta(minutes=5),
    revoke_stale_broker_grants: timedelta(seconds=30),
    send_queued_mail: timedelta(seconds=10),
    send_queued_notifications: timedelta(seconds=10),
    send_queued_sms: timedelta(seconds=10),
}
