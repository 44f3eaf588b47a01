"""The server holds only sealed reports, so it refuses every direct change to one."""

from fastapi import APIRouter

from vendseal.errors import SealedError
from vendseal.schemas import ErrorBody

router = APIRouter(prefix="/reports", tags=["reports"])


@router.put("/{report_id}", name="replace_report", status_code=409)
@router.patch("/{report_id}", name="update_report", status_code=409)
@router.delete("/{report_id}", name="delete_report", status_code=409)
async def refuse_report_change(report_id: str) -> ErrorBody:
    raise SealedError
