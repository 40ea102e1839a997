from fastapi.testclient import TestClient
from httpx2 import Response

from hoistbook.billing.schemas import SubscriptionResponse, SubscriptionSummary
from hoistbook.shops.models import Plan
from tests.support.shops import MemberClient, set_shop_fields
from tests.support.sync import pull_record


def submit_purchase(client: MemberClient, purchase: dict) -> Response:
    return client.post("/billing/purchases", json=purchase)


def purchase_pro(client: MemberClient, store) -> dict:
    """Buy Pro for the shop of `client`, and return the accepted request body."""
    purchase = store.create_purchase(client.shop_id)
    submit_purchase(client, purchase).raise_for_status()
    return purchase


def send_notification(client: TestClient, signed_payload: str) -> Response:
    body = {"signedPayload": signed_payload}
    return client.post("/billing/app-store-notifications", json=body)


def get_plan(client: MemberClient) -> Plan:
    return pull_record(client, client.shop_id).plan


def get_subscription(client: MemberClient) -> SubscriptionSummary | None:
    response = client.get("/billing/subscription").raise_for_status()
    return SubscriptionResponse.model_validate(response.json()).subscription


def downgrade_shop(client: MemberClient) -> None:
    set_shop_fields(client, plan=Plan.FREE)
