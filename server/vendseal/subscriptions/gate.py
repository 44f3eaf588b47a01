from collections.abc import Awaitable, Callable
from datetime import datetime
from typing import Annotated, Protocol

from fastapi import Depends

from vendseal.dependencies import ServicesDep
from vendseal.errors import ApiError


class SubscriptionRequiredError(ApiError):
    status = 402
    code = "subscription_required"


class GatedPrincipal(Protocol):
    @property
    def subscription_expires_at(self) -> datetime | None: ...


def is_subscription_active(expires_at: datetime | None, now: datetime) -> bool:
    return expires_at is not None and now < expires_at


def create_subscription_gate(
    authenticate: Callable[..., GatedPrincipal],
) -> Callable[..., Awaitable[None]]:
    """Return the dependency that answers 402 for the principal that `authenticate` loads."""

    async def require_subscription(
        principal: Annotated[GatedPrincipal, Depends(authenticate)], services: ServicesDep
    ) -> None:
        if not is_subscription_active(principal.subscription_expires_at, services.clock()):
            raise SubscriptionRequiredError("The cloud subscription is not active.")

    return require_subscription
