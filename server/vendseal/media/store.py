import os
from pathlib import Path
from typing import Protocol
from uuid import UUID, uuid4


class MediaStore(Protocol):
    def write(self, org_id: UUID, key: str, data: bytes) -> None:
        """Store `data` atomically and durably."""

    def read(self, org_id: UUID, key: str) -> bytes | None: ...


class FileMediaStore:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_path(self, org_id: UUID, key: str) -> Path:
        # The hash prefix keeps directories small.
        return self.root_directory / str(org_id) / key[:2] / key

    def write(self, org_id: UUID, key: str, data: bytes) -> None:
        write_file_durably(self.get_path(org_id, key), data)

    def read(self, org_id: UUID, key: str) -> bytes | None:
        try:
            return self.get_path(org_id, key).read_bytes()
        except FileNotFoundError:
            return None


def flush_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def create_directory(directory: Path) -> None:
    """Create `directory` and its parents so that they survive a power failure."""
    if not directory.is_dir():
        create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        flush_directory(directory.parent)


def write_file_durably(path: Path, data: bytes) -> None:
    create_directory(path.parent)
    temporary_path = path.with_name(f"{uuid4()}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(data)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    except OSError:
        temporary_path.unlink(missing_ok=True)
        raise
    flush_directory(path.parent)
