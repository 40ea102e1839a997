"""Who can call each route, with a request that succeeds for them.

The `route_parameters` fixture fills each `{placeholder}` in a path or JSON value.
"""

from dataclasses import dataclass
from enum import IntEnum, auto
from uuid import uuid4

from tests.support.builders.photos import build_image
from tests.support.builders.shops import build_shop_request


class Caller(IntEnum):
    """In order of increasing privilege."""

    ANONYMOUS = auto()
    WITHOUT_SHOP = auto()
    REMOVED_ADMIN = auto()
    MECHANIC = auto()
    FRONT_DESK = auto()
    ADMIN = auto()
    # Authenticated by the webhook secret, which no member has.
    TEXT_GATEWAY = auto()


@dataclass(frozen=True)
class RouteAccess:
    min_caller: Caller
    method: str
    path: str
    json: dict | None = None
    form: dict | None = None
    files: dict | None = None
    max_caller: Caller = Caller.ADMIN
    # None if the request names no record, and so applies to the caller's own shop.
    other_shop_error: str | None = None


PUBLIC_ROUTE_NAMES = {
    "check_health",
    "check_readiness",
    "create_nonce",
    "finish_browser_sign_in",
    "handle_apple_callback",
    "openapi",
    "receive_app_store_notification",
    "sign_in_with_apple",
    "start_browser_sign_in",
}

# The routes that refuse a member who is read-only after a downgrade.
WRITE_ROUTE_NAMES = {
    "connect_catalogue",
    "create_invite",
    "disconnect_catalogue",
    "invoice_job",
    "remove_member",
    "reopen_invoiced_job",
    "resend_invite",
    "revoke_invite",
    "send_invoice",
    "set_member_role",
    "set_own_name",
}

ACCESS_BY_ROUTE_NAME = {
    "accept_invite": RouteAccess(
        Caller.WITHOUT_SHOP,
        "POST",
        "/invites/{invite_id}/accept",
        json={"name": "Casey"},
        max_caller=Caller.REMOVED_ADMIN,
        other_shop_error="invite_not_pending",
    ),
    "accept_invite_code": RouteAccess(
        Caller.WITHOUT_SHOP,
        "POST",
        "/invites/accept-code",
        json={"name": "Casey", "code": "{invite_code}"},
        max_caller=Caller.REMOVED_ADMIN,
        other_shop_error="already_a_member",
    ),
    "connect_catalogue": RouteAccess(
        Caller.ADMIN,
        "PUT",
        "/catalogue",
        json={"baseUrl": "https://parts.invalid", "apiKey": "key"},
    ),
    "create_broker_credentials": RouteAccess(
        Caller.MECHANIC, "POST", "/live-updates/credentials"
    ),
    "create_invite": RouteAccess(
        Caller.ADMIN,
        "POST",
        "/invites",
        json={"email": "access@example.com", "role": "admin"},
    ),
    "create_shop": RouteAccess(
        Caller.WITHOUT_SHOP,
        "POST",
        "/shops",
        json=build_shop_request(),
        max_caller=Caller.REMOVED_ADMIN,
        other_shop_error="already_a_member",
    ),
    "delete_account": RouteAccess(
        Caller.WITHOUT_SHOP,
        "POST",
        "/auth/account/deletion",
        json={"shopName": "Harbour Motors"},
    ),
    "disconnect_catalogue": RouteAccess(Caller.ADMIN, "DELETE", "/catalogue"),
    "download_image": RouteAccess(
        Caller.MECHANIC, "GET", "/photos/{logo_key}", other_shop_error="not_found"
    ),
    "get_account": RouteAccess(Caller.WITHOUT_SHOP, "GET", "/auth/account"),
    "get_catalogue_status": RouteAccess(
        Caller.ADMIN,
        "GET",
        "/catalogue/status",
        other_shop_error="catalogue_not_connected",
    ),
    "get_member_sync_status": RouteAccess(
        Caller.FRONT_DESK,
        "GET",
        "/members/{member_id}/sync-status",
        other_shop_error="not_found",
    ),
    "get_subscription": RouteAccess(Caller.ADMIN, "GET", "/billing/subscription"),
    "invoice_job": RouteAccess(
        Caller.FRONT_DESK,
        "POST",
        "/jobs/{job_id}/invoice",
        json={
            "invoiceId": str(uuid4()),
            "expectedJobVersion": "{job_version}",
            "expectedTotal": "110.00",
        },
        other_shop_error="not_found",
    ),
    "list_job_activity": RouteAccess(
        Caller.MECHANIC, "GET", "/jobs/{job_id}/activity", other_shop_error="not_found"
    ),
    "pull_changes": RouteAccess(Caller.MECHANIC, "GET", "/sync/pull"),
    "push_mutations": RouteAccess(
        Caller.MECHANIC, "POST", "/sync/push", json={"mutations": []}
    ),
    "receive_delivery_report": RouteAccess(
        Caller.TEXT_GATEWAY,
        "GET",
        "/webhooks/kannel/delivery/{attempt_id}?status=1",
        other_shop_error="unauthenticated",
    ),
    "receive_message": RouteAccess(
        Caller.TEXT_GATEWAY,
        "POST",
        "/webhooks/kannel/inbound",
        other_shop_error="unauthenticated",
    ),
    "register_push_token": RouteAccess(
        Caller.MECHANIC,
        "PUT",
        "/push-token",
        json={"platform": "ios", "token": "access-test-token"},
    ),
    "remove_member": RouteAccess(
        Caller.ADMIN, "DELETE", "/members/{member_id}", other_shop_error="not_found"
    ),
    "reopen_invoiced_job": RouteAccess(
        Caller.FRONT_DESK,
        "POST",
        "/jobs/{invoiced_job_id}/reopen",
        json={"invoiceId": "{invoice_id}"},
        other_shop_error="not_found",
    ),
    "resend_invite": RouteAccess(
        Caller.ADMIN,
        "POST",
        "/invites/{invite_id}/resend",
        other_shop_error="not_found",
    ),
    "revoke_invite": RouteAccess(
        Caller.ADMIN, "DELETE", "/invites/{invite_id}", other_shop_error="not_found"
    ),
    "revoke_session": RouteAccess(Caller.WITHOUT_SHOP, "DELETE", "/auth/session"),
    "search_catalogue": RouteAccess(
        Caller.MECHANIC,
        "GET",
        "/catalogue/parts?query=oil",
        other_shop_error="catalogue_not_connected",
    ),
    "send_invoice": RouteAccess(
        Caller.FRONT_DESK,
        "POST",
        "/invoices/{invoice_id}/send",
        form={
            "emailId": str(uuid4()),
            "recipient": "priya@example.com",
            "fileName": "INV-1.pdf",
        },
        files={"file": b"%PDF-"},
        other_shop_error="not_found",
    ),
    "set_member_role": RouteAccess(
        Caller.ADMIN,
        "PUT",
        "/members/{member_id}/role",
        json={"role": "mechanic"},
        other_shop_error="not_found",
    ),
    "set_own_name": RouteAccess(
        Caller.MECHANIC, "PUT", "/members/me/name", json={"name": "Casey"}
    ),
    "submit_purchase": RouteAccess(
        Caller.ADMIN,
        "POST",
        "/billing/purchases",
        json={"store": "play_store", "token": "{purchase_token}"},
        other_shop_error="purchase_in_use",
    ),
    "upload_image": RouteAccess(
        Caller.ADMIN,
        "POST",
        "/photos",
        form={"kind": "logo"},
        files={"file": build_image()},
    ),
}
