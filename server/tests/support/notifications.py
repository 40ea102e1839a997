from fastapi.testclient import TestClient
from httpx2 import Response

from hoistbook.adapters.push_sender import PushMessage
from hoistbook.context import ServerContext
from hoistbook.jobs.schemas import JobRecord
from hoistbook.notifications.tasks import send_queued_notifications
from tests.support.builders.mutations import build_mutation
from tests.support.shops import MemberClient


class FakePushSender:
    """Records every attempt, and fails it while `error` is set."""

    def __init__(self):
        self.messages: list[PushMessage] = []
        self.error: Exception | None = None

    def send_message(self, message: PushMessage) -> None:
        self.messages.append(message)
        if self.error:
            raise self.error


def put_push_token(client: TestClient, token: str) -> Response:
    return client.put("/push-token", json={"platform": "ios", "token": token})


def register_push_token(client: TestClient, token: str) -> None:
    put_push_token(client, token).raise_for_status()


def build_assign_job(job: JobRecord, assignee: MemberClient, **overrides) -> dict:
    return build_mutation(
        "job.update", job.id, assigned_member_id=assignee.member_id, **overrides
    )


def run_notification_scan(context: ServerContext) -> list[str]:
    """Return the sorted tokens of the messages that this scan attempted."""
    messages = context.adapters.push_sender.messages
    start_index = len(messages)
    send_queued_notifications(context)
    return sorted(message.token for message in messages[start_index:])
