from contextlib import AbstractContextManager
from typing import Annotated

from fastapi import Depends

from vendseal.auth.dependencies import CurrentAdmin
from vendseal.dependencies import ServicesDep, SessionDep
from vendseal.organizations.writer import OrganizationWriter, lock_organization


async def get_write_lock(
    admin: CurrentAdmin, session: SessionDep, services: ServicesDep
) -> AbstractContextManager[OrganizationWriter]:
    return lock_organization(session, services, admin.org_id, admin.user_id)


# `with lock as writer:` writes to the signed-in admin's organization.
WriteLock = Annotated[AbstractContextManager[OrganizationWriter], Depends(get_write_lock)]
