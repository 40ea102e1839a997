"""Unauthenticated routes for the app's stand-ins and for arranging tests."""

from fastapi import APIRouter

from dev.routers import billing, mail, notifications, shops, sign_in, sms

dev_router = APIRouter(prefix="/dev", include_in_schema=False)
dev_router.include_router(billing.router)
dev_router.include_router(mail.router)
dev_router.include_router(notifications.router)
dev_router.include_router(shops.router)
dev_router.include_router(sign_in.router)
dev_router.include_router(sms.router)
