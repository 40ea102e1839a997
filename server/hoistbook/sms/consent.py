"""A customer's latest keyword message decides whether a shop may text them."""

import re
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from hoistbook.sms.models import ConsentChange, SmsMessage

OPT_OUT_KEYWORDS = {"STOP", "STOPALL", "UNSUBSCRIBE", "CANCEL", "END", "QUIT"}
OPT_IN_KEYWORDS = {"START", "UNSTOP"}
SINGLE_WORD_PATTERN = re.compile(r"\s*(\w+)\W*")


def parse_consent_change(body: str) -> ConsentChange | None:
    match = SINGLE_WORD_PATTERN.fullmatch(body.upper())
    keyword = match[1] if match else None
    if keyword in OPT_OUT_KEYWORDS:
        return ConsentChange.OPT_OUT
    if keyword in OPT_IN_KEYWORDS:
        return ConsentChange.OPT_IN
    return None


def is_opted_out(session: Session, *, shop_id: UUID, customer_phone: str) -> bool:
    latest_change = session.scalar(
        select(SmsMessage.consent_change)
        .filter_by(shop_id=shop_id, customer_phone=customer_phone)
        .where(SmsMessage.consent_change.is_not(None))
        .order_by(SmsMessage.sent_at.desc(), SmsMessage.created_at.desc())
        .limit(1)
    )
    return latest_change == ConsentChange.OPT_OUT
