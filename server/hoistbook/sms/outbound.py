"""Sends a queued message at most once, because the gateway has no idempotency key."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from hoistbook.adapters.text_gateway import (
    GatewayRejectionError,
    GatewayUnavailableError,
    OutboundSms,
    TextGateway,
    UnknownOutcomeError,
)
from hoistbook.context import ServerContext
from hoistbook.sms.consent import is_opted_out
from hoistbook.sms.models import SmsFailureReason, SmsMessage, SmsStatus
from hoistbook.sms.reminders import is_reminder_current
from hoistbook.sms.sender_numbers import assign_sender_number
from hoistbook.sms.service import is_sms_enabled
from hoistbook.sms.status import mark_message_failed, mark_message_sent
from hoistbook.sync.transaction import ShopTransaction, open_shop_transaction
from hoistbook.worker.scans import calculate_retry_delay

# Longer than any gateway request, so that only a killed worker's attempt times out.
ATTEMPT_TIMEOUT = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 4

logger = logging.getLogger(__name__)


def send_message(context: ServerContext, *, shop_id: UUID, message_id: UUID) -> None:
    """Commit the attempt, call the gateway outside the lock, then save the result."""
    gateway = context.adapters.text_gateway
    with open_shop_transaction(context, shop_id=shop_id, actor_id=None) as transaction:
        message = transaction.get_record(SmsMessage, message_id)
        outbound_sms = start_attempt(transaction, message, gateway.sender_numbers)
    if outbound_sms is None:
        return

    failure_reason = submit_message(gateway, outbound_sms)

    with open_shop_transaction(context, shop_id=shop_id, actor_id=None) as transaction:
        message = transaction.get_record(SmsMessage, message_id)
        # A delivery report can arrive before the gateway's response.
        is_queued = message.status == SmsStatus.QUEUED
        if is_queued and message.attempt_id == outbound_sms.attempt_id:
            finish_attempt(transaction, message, failure_reason)


def start_attempt(
    transaction: ShopTransaction, message: SmsMessage, sender_numbers: Sequence[str]
) -> OutboundSms | None:
    """Return None if a concurrent scan has `message`, or after marking it failed."""
    is_due = message.due_at is not None and message.due_at <= transaction.now
    if message.status != SmsStatus.QUEUED or not is_due:
        return None
    if failure_reason := find_failure_reason(transaction, message):
        mark_message_failed(transaction, message, failure_reason)
        return None
    sender_number = assign_sender_number(
        transaction,
        customer_phone=message.customer_phone,
        sender_numbers=sender_numbers,
    )
    if sender_number is None:
        mark_message_failed(transaction, message, SmsFailureReason.NO_SENDER_NUMBER)
        return None
    message.attempt_id = uuid4()
    message.attempt_count += 1
    message.due_at = transaction.now + ATTEMPT_TIMEOUT
    return OutboundSms(
        attempt_id=message.attempt_id,
        sender_number=sender_number,
        customer_phone=message.customer_phone,
        body=message.body,
    )


def find_failure_reason(
    transaction: ShopTransaction, message: SmsMessage
) -> SmsFailureReason | None:
    """Return why the due `message` must not be sent, if there is a reason."""
    if message.attempt_id:
        return SmsFailureReason.UNKNOWN_OUTCOME
    if not is_sms_enabled(transaction.get_shop()):
        return SmsFailureReason.ADDON_DISABLED
    if is_opted_out(
        transaction.session,
        shop_id=message.shop_id,
        customer_phone=message.customer_phone,
    ):
        return SmsFailureReason.OPTED_OUT
    if message.is_reminder and not is_reminder_current(transaction, message):
        return SmsFailureReason.REMINDER_OUTDATED
    return None


def submit_message(
    gateway: TextGateway, message: OutboundSms
) -> SmsFailureReason | None:
    """Return None if the gateway accepts `message`."""
    try:
        gateway.send_message(message)
    except GatewayUnavailableError as error:
        logger.warning("attempt_id=%s was not submitted: %s", message.attempt_id, error)
        return SmsFailureReason.GATEWAY_UNAVAILABLE
    except GatewayRejectionError as error:
        logger.warning("attempt_id=%s was rejected: %s", message.attempt_id, error)
        return SmsFailureReason.REJECTED
    except UnknownOutcomeError as error:
        logger.warning("attempt_id=%s is unconfirmed: %s", message.attempt_id, error)
        return SmsFailureReason.UNKNOWN_OUTCOME
    return None


def finish_attempt(
    transaction: ShopTransaction,
    message: SmsMessage,
    failure_reason: SmsFailureReason | None,
) -> None:
    is_retryable = failure_reason == SmsFailureReason.GATEWAY_UNAVAILABLE
    if failure_reason is None:
        mark_message_sent(transaction, message)
    elif is_retryable and message.attempt_count < MAX_ATTEMPT_COUNT:
        message.attempt_id = None
        message.due_at = transaction.now + calculate_retry_delay(message.attempt_count)
    else:
        mark_message_failed(transaction, message, failure_reason)


def store_delivery_report(
    context: ServerContext, *, attempt_id: UUID, is_delivered: bool
) -> None:
    """Ignore a report on an unknown or superseded attempt, or a delivered message."""
    query = select(SmsMessage).filter_by(attempt_id=attempt_id, delivered_at=None)
    with context.session_factory() as session:
        shop_id = session.scalar(query.with_only_columns(SmsMessage.shop_id))
    if shop_id is None:
        return
    with open_shop_transaction(context, shop_id=shop_id, actor_id=None) as transaction:
        message = transaction.session.scalar(query)
        if message is None:
            return
        if is_delivered:
            message.delivered_at = transaction.now
            mark_message_sent(transaction, message)
        else:
            mark_message_failed(transaction, message, SmsFailureReason.UNDELIVERED)
