import re
from typing import Annotated

from pydantic import AfterValidator

from hoistbook.schemas import EmailAddress

# RFC 5322 dot-atom form, which cannot hold a second address or a line break. An
# RFC 2047 encoded word could, so "=?" is excluded.
ATOM_PATTERN = r"[\w!#$%&'*+/=?^`{|}~-]+"
MAILBOX_PATTERN = re.compile(
    rf"(?!.*=\?){ATOM_PATTERN}(\.{ATOM_PATTERN})*@[\w-]+(\.[\w-]+)+", re.ASCII
)


def is_mailbox_address(address: str) -> bool:
    return MAILBOX_PATTERN.fullmatch(address) is not None


def validate_mailbox_address(address: str) -> str:
    if not is_mailbox_address(address):
        raise ValueError("expected one ASCII e-mail address")
    return address


MailboxAddress = Annotated[EmailAddress, AfterValidator(validate_mailbox_address)]
