"""Every router, grouped by the authentication and subscription gate that it gets."""

from fastapi import APIRouter, Depends, FastAPI

from vendseal import health
from vendseal.analytics import router as analytics
from vendseal.archive import router as archive
from vendseal.articles import router as articles
from vendseal.audit import router as audit
from vendseal.auth import router as auth
from vendseal.auth.dependencies import authenticate_admin, authenticate_user
from vendseal.customers import router as customers
from vendseal.invoicing import router as invoicing
from vendseal.live import router as live
from vendseal.machines import router as machines
from vendseal.media import router as media
from vendseal.office import options_router, pages, reports_router, session_router, setup_router
from vendseal.reports import sealed_router as sealed_reports
from vendseal.sharing import router as sharing
from vendseal.sharing import viewer_router
from vendseal.subscriptions import router as subscriptions
from vendseal.subscriptions.gate import create_subscription_gate
from vendseal.sync import router as sync
from vendseal.team import router as team

# A bearer token and an active subscription.
PHONE_ROUTERS: list[APIRouter] = [
    sync.router,
    media.router,
    sealed_reports.router,
]

# An admin's cookie and an active subscription.
OFFICE_ROUTERS: list[APIRouter] = [
    reports_router.router,
    options_router.router,
    setup_router.router,
    sharing.router,
    analytics.router,
    invoicing.router,
    customers.router,
    machines.router,
    articles.router,
    team.router,
    audit.router,
]

# These declare their own guards. A route without a gate must be in the gate test's exempt list.
SELF_GUARDED_ROUTERS: list[APIRouter] = [
    health.router,
    auth.router,
    subscriptions.router,
    live.router,
    pages.router,
    session_router.router,
    viewer_router.router,
    archive.router,
]


def include_routers(app: FastAPI) -> None:
    phone_gate = Depends(create_subscription_gate(authenticate_user))
    office_gate = Depends(create_subscription_gate(authenticate_admin))
    for router in PHONE_ROUTERS:
        app.include_router(router, dependencies=[phone_gate])
    for router in SELF_GUARDED_ROUTERS:
        app.include_router(router)
    for router in OFFICE_ROUTERS:
        app.include_router(router, dependencies=[office_gate])
