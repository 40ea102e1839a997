from hoistbook.members.models import Role
from hoistbook.members.permissions import includes_role
from hoistbook.sms.models import SmsMessage


def list_hidden_table_names(role: Role) -> list[str]:
    """List the synced tables that a pull omits for `role`."""
    return [] if includes_role(role, Role.FRONT_DESK) else [SmsMessage.__tablename__]
