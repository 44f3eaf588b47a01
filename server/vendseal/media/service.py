import hashlib
import io
import logging
from typing import Annotated
from uuid import UUID

import aiofiles.os
from fastapi import Path, Response
from PIL import JpegImagePlugin, PngImagePlugin
from sqlalchemy import bindparam, func
from sqlalchemy.dialects.postgresql import insert

from vendseal.errors import HashMismatchError, InvalidError, NotFoundError, UnavailableError
from vendseal.live.events import CHANNEL, LiveEvent, format_payload
from vendseal.media.models import MediaFile
from vendseal.services import Services

logger = logging.getLogger(__name__)

MAX_EDGE_PIXELS = 4096
# Bounds the time that a padded header can cost the parser.
MAX_HEADER_BYTES = 512 * 1024
MEDIA_TYPES = {"jpg": "image/jpeg", "png": "image/png"}
IMAGE_PARSERS = {"jpg": JpegImagePlugin.JpegImageFile, "png": PngImagePlugin.PngImageFile}

MediaKey = Annotated[str, Path(pattern=r"^[0-9a-f]{64}\.(jpg|png)$")]

INSERT_MEDIA_FILE = (
    insert(MediaFile)
    .on_conflict_do_nothing()
    .returning(func.pg_notify(CHANNEL, bindparam("payload")))
)


class StorageUnavailableError(UnavailableError):
    code = "storage_unavailable"


def has_matching_hash(key: str, data: bytes) -> bool:
    return hashlib.sha256(data).hexdigest() == key.partition(".")[0]


def validate_image(key: str, data: bytes) -> None:
    """Check the hash, the type and the dimensions. Only the header is parsed, never the pixels."""
    if not has_matching_hash(key, data):
        raise HashMismatchError("key: The body has another SHA-256 hash.", "key")
    extension = key.partition(".")[2]
    try:
        width, height = IMAGE_PARSERS[extension](io.BytesIO(data[:MAX_HEADER_BYTES])).size
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidError(f"body: The file is not {MEDIA_TYPES[extension]}.", "body") from error
    if max(width, height) > MAX_EDGE_PIXELS:
        message = f"body: The image is {width}x{height}; an edge may have {MAX_EDGE_PIXELS} pixels."
        raise InvalidError(message, "body")


def record_file(services: Services, org_id: UUID, key: str, size_bytes: int) -> None:
    parameters = {
        "org_id": org_id,
        "key": key,
        "size_bytes": size_bytes,
        "received_at": services.clock(),
        "payload": format_payload(org_id, LiveEvent.MEDIA_STORED),
    }
    with services.connect_autocommit() as connection:
        connection.execute(INSERT_MEDIA_FILE, parameters)


def write_media(services: Services, org_id: UUID, key: str, data: bytes) -> None:
    """A repeated upload writes the file again, which repairs a damaged or lost one."""
    validate_image(key, data)
    try:
        services.media_store.write(org_id, key, data)
    except OSError as error:
        logger.error("MEDIA_DIRECTORY is not writable: %r", error)
        raise StorageUnavailableError("The server can't store files right now.") from error
    record_file(services, org_id, key, len(data))


async def store_media(services: Services, org_id: UUID, key: str, data: bytes) -> None:
    # One thread pool call for all steps costs much less than one call for each.
    await aiofiles.os.wrap(write_media)(services, org_id, key, data)


def create_media_response(services: Services, org_id: UUID, key: str) -> Response:
    data = services.media_store.read(org_id, key)
    if data is None:
        raise NotFoundError(f"File {key} has not been uploaded.")
    return Response(
        data,
        media_type=MEDIA_TYPES[key.partition(".")[2]],
        headers={"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"},
    )
