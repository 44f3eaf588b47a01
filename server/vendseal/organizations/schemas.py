from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator

from vendseal.organizations.models import Role
from vendseal.schemas import Email, Name, PersonName, WireModel


def check_time_zone(name: str) -> str:
    try:
        ZoneInfo(name)
    except (KeyError, OSError, ValueError) as error:
        raise ValueError(f"{name!r} is not an IANA time zone such as Europe/Berlin") from error
    return name


class NewOrganization(WireModel):
    name: Name
    time_zone: Annotated[Name, AfterValidator(check_time_zone)]
    owner_email: Email
    owner_name: PersonName


class NewUser(WireModel):
    email: Email
    display_name: PersonName
    role: Role
