from fastapi import APIRouter, Request, Response

from vendseal.auth.dependencies import CurrentUser
from vendseal.dependencies import ServicesDep
from vendseal.media.service import MEDIA_TYPES, MediaKey, create_media_response, store_media
from vendseal.schemas import WireModel

router = APIRouter(prefix="/media", tags=["media"])

IMAGE_CONTENT = {
    media_type: {"schema": {"type": "string", "format": "binary"}}
    for media_type in MEDIA_TYPES.values()
}


class StoredMedia(WireModel):
    remote_key: str


@router.put("/{key}", openapi_extra={"requestBody": {"required": True, "content": IMAGE_CONTENT}})
async def upload_media(
    key: MediaKey, request: Request, principal: CurrentUser, services: ServicesDep
) -> StoredMedia:
    await store_media(services, principal.org_id, key, await request.body())
    return StoredMedia(remote_key=key)


@router.get("/{key}", response_class=Response, responses={200: {"content": IMAGE_CONTENT}})
def download_media(key: MediaKey, principal: CurrentUser, services: ServicesDep) -> Response:
    # The app keeps its own copy, in the signed-in user's directory.
    return create_media_response(services, principal.org_id, key)
