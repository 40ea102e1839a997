from hoistbook.errors import ApiError, ErrorCode
from hoistbook.members.models import Role

ROLE_RANKS = {role: rank for rank, role in enumerate(Role)}


def includes_role(role: Role, required_role: Role) -> bool:
    return ROLE_RANKS[role] >= ROLE_RANKS[required_role]


def require_role(role: Role, required_role: Role) -> None:
    if not includes_role(role, required_role):
        message = f"role={role} does not include required_role={required_role}"
        raise ApiError(ErrorCode.FORBIDDEN, message)
