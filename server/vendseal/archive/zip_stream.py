"""Writes a ZIP file as a stream of chunks, without knowing any size in advance."""

import io
from collections.abc import Iterable, Iterator
from datetime import datetime
from typing import TYPE_CHECKING, NamedTuple
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

CHUNK_SIZE = 256 * 1024


class ZipEntry(NamedTuple):
    name: str
    chunks: Iterable[bytes]
    is_compressible: bool = True


class ChunkBuffer(io.RawIOBase):
    """An unseekable file, for which `ZipFile` writes each size after its data."""

    def __init__(self) -> None:
        self.pending = bytearray()

    def write(self, data: "ReadableBuffer") -> int:
        self.pending += data
        return memoryview(data).nbytes

    def take_pending(self) -> bytes:
        chunk = bytes(self.pending)
        self.pending.clear()
        return chunk


def stream_zip(entries: Iterable[ZipEntry], modified_at: datetime) -> Iterator[bytes]:
    """Memory grows with the number of `entries`, for the ZIP's index, and not with their size."""
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        for entry in entries:
            info = ZipInfo(entry.name, modified_at.timetuple()[:6])
            info.compress_type = ZIP_DEFLATED if entry.is_compressible else ZIP_STORED
            with archive.open(info, "w", force_zip64=True) as file:
                for chunk in entry.chunks:
                    file.write(chunk)
                    if len(buffer.pending) >= CHUNK_SIZE:
                        yield buffer.take_pending()
    yield buffer.take_pending()
