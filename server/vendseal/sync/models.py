from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vendseal.database import Base


class CappedEdit(Base):
    """An applied edit whose `updatedAt` was in the future.

    Its row got an earlier `updatedAt`, so comparing times would take a replay for a new edit.
    """

    __tablename__ = "capped_edits"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organizations.id"), primary_key=True)
    edit_hash: Mapped[str] = mapped_column(primary_key=True)
