"""The invented people whom a developer or a test can sign in as."""

from uuid import uuid4

from hoistbook.members.models import Role
from hoistbook.schemas import ApiModel

DEMO_SHOP_NAME = "Northside Auto"
FREE_SHOP_NAME = "Kerr Street Garage"


class Login(ApiModel):
    subject: str
    name: str
    email: str
    role: Role | None
    shop_name: str | None


# Logins by member key, which is how seed modules and tests refer to a member.
Team = dict[str, Login]


def build_login(name: str, role: Role | None, shop_name: str | None) -> Login:
    subject = name.lower().replace(" ", ".")
    email = f"{subject}@example.com"
    return Login(
        subject=subject, name=name, email=email, role=role, shop_name=shop_name
    )


def clone_login(login: Login) -> Login:
    """Return a login with the same name and role, for a different user."""
    subject = f"{login.subject}.{uuid4().hex[:8]}"
    return login.model_copy(
        update={"subject": subject, "email": f"{subject}@example.com"}
    )


# In joining order, which determines each member's colour.
DEMO_TEAM: Team = {
    "admin": build_login("Alex Romano", Role.ADMIN, DEMO_SHOP_NAME),
    "frontDesk": build_login("Priya Desai", Role.FRONT_DESK, DEMO_SHOP_NAME),
    "mechanic": build_login("Sam Kowalski", Role.MECHANIC, DEMO_SHOP_NAME),
    "secondMechanic": build_login("Mia Tran", Role.MECHANIC, DEMO_SHOP_NAME),
    "thirdMechanic": build_login("Jo Lindqvist", Role.MECHANIC, DEMO_SHOP_NAME),
}
FREE_TEAM: Team = {"admin": build_login("Robin Kerr", Role.ADMIN, FREE_SHOP_NAME)}
LOGIN_WITHOUT_SHOP = build_login("Casey Nguyen", role=None, shop_name=None)
