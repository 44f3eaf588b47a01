import os
from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os


class MediaStore(Protocol):
    async def write(self, org_id: UUID, key: str, data: bytes) -> None:
        """Store `data` atomically and durably."""

    def read(self, org_id: UUID, key: str) -> bytes | None: ...


class FileMediaStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_path(self, org_id: UUID, key: str) -> Path:
        # The hash prefix keeps directories small.
        return self.root_directory / str(org_id) / key[:2] / key

    async def write(self, org_id: UUID, key: str, data: bytes) -> None:
        path = self.get_path(org_id, key)
        temporary_path = self.root_directory / f"{uuid4()}.tmp"
        try:
            await aiofiles.os.wrap(create_directory)(path.parent)
            async with aiofiles.open(temporary_path, "wb") as file:
                await file.write(data)
            await aiofiles.os.wrap(publish_file)(temporary_path, path)
        except BaseException:
            with suppress(OSError):
                temporary_path.unlink()
            raise

    def read(self, org_id: UUID, key: str) -> bytes | None:
        try:
            return self.get_path(org_id, key).read_bytes()
        except FileNotFoundError:
            return None


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_directory(directory: Path) -> None:
    """Create `directory` and its parents so that they survive a power failure."""
    if not directory.is_dir():
        create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        flush_to_disk(directory.parent)


def publish_file(temporary_path: Path, path: Path) -> None:
    flush_to_disk(temporary_path)
    temporary_path.replace(path)
    flush_to_disk(path.parent)
