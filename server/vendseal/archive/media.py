"""The organization's photos and signatures, in nested ZIP volumes.

A ZIP's index stays in memory until its end, so one ZIP of all files would grow without bound.
"""

from collections.abc import Iterator, Sequence
from datetime import datetime
from itertools import count
from uuid import UUID

from sqlalchemy import select

from vendseal.archive.zip_stream import ZipEntry, stream_zip
from vendseal.media.models import MediaFile
from vendseal.services import Services

FILES_PER_VOLUME = 10_000


def iterate_media_volumes(
    services: Services, org_id: UUID, modified_at: datetime
) -> Iterator[ZipEntry]:
    last_key = ""
    for volume_number in count(1):
        keys = _load_keys(services, org_id, last_key)
        if not keys:
            return
        volume = stream_zip(_iterate_files(services, org_id, keys), modified_at)
        yield ZipEntry(f"media/files-{volume_number:03}.zip", volume, is_compressible=False)
        last_key = keys[-1]


def _load_keys(services: Services, org_id: UUID, after_key: str) -> Sequence[str]:
    """Uses a session of its own, so that no connection is held while the files download."""
    with services.open_session() as session:
        return session.scalars(
            select(MediaFile.key)
            .where(MediaFile.org_id == org_id, MediaFile.key > after_key)
            .order_by(MediaFile.key)
            .limit(FILES_PER_VOLUME)
        ).all()


def _iterate_files(services: Services, org_id: UUID, keys: Sequence[str]) -> Iterator[ZipEntry]:
    missing_keys = []
    for key in keys:
        data = services.media_store.read(org_id, key)
        if data is None:
            missing_keys.append(key)
        else:
            yield ZipEntry(key, [data], is_compressible=False)
    if missing_keys:
        yield ZipEntry("missing-files.txt", [f"{key}\n".encode() for key in missing_keys])
