from fastapi import FastAPI
from fastapi.routing import APIRoute

from hoistbook.activity.router import router as activity_router
from hoistbook.auth.router import router as auth_router
from hoistbook.billing.router import router as billing_router
from hoistbook.catalogue.router import router as catalogue_router
from hoistbook.errors import ErrorBody
from hoistbook.health.router import router as health_router
from hoistbook.invoices.email_router import router as invoice_emails_router
from hoistbook.invoices.router import router as invoices_router
from hoistbook.live_updates.router import router as live_updates_router
from hoistbook.members.invite_router import router as member_invites_router
from hoistbook.members.router import router as members_router
from hoistbook.notifications.router import router as notifications_router
from hoistbook.photos.router import router as photos_router
from hoistbook.shops.router import router as shops_router
from hoistbook.sms.router import router as sms_router
from hoistbook.sync.router import router as sync_router

# Requests are matched in this order, so the most frequent come first.
ROUTERS = [
    sync_router,
    activity_router,
    auth_router,
    billing_router,
    catalogue_router,
    health_router,
    invoice_emails_router,
    invoices_router,
    live_updates_router,
    member_invites_router,
    members_router,
    notifications_router,
    photos_router,
    shops_router,
    sms_router,
]


def get_operation_id(route: APIRoute) -> str:
    return route.name


def include_routers(api: FastAPI) -> None:
    for router in ROUTERS:
        api.include_router(
            router,
            responses={"default": {"model": ErrorBody, "description": "Any error"}},
            generate_unique_id_function=get_operation_id,
        )
