from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from vendseal.database import Base


class MediaFile(Base):
    """A file that the store has accepted. A report's key without a row is still uploading."""

    __tablename__ = "media_files"

    org_id: Mapped[UUID] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    size_bytes: Mapped[int]
    received_at: Mapped[datetime]
