import re
from uuid import uuid4

from fastapi.testclient import TestClient
from httpx2 import Response

from hoistbook.mail.tasks import send_queued_mail


def generate_email() -> str:
    """Invites match across shops, so tests cannot share an address."""
    return f"casey.{uuid4().hex}@example.com"


def post_invite(client: TestClient, email: str, role: str = "front_desk") -> Response:
    return client.post("/invites", json={"email": email, "role": role})


def receive_invite_code(client: TestClient) -> str:
    """Run the mail scan, and return the code in the newest message."""
    context = client.app.state.context
    send_queued_mail(context)
    text = context.adapters.mail_sender.messages[-1].get_content()
    return re.search(r"[A-Z2-9]{5}-[A-Z2-9]{5}", text).group()


def post_invite_code(client: TestClient, code: str) -> Response:
    return client.post("/invites/accept-code", json={"code": code, "name": "Casey"})
