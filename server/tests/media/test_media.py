import hashlib
import struct
import zlib
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from vendseal.media.models import MediaFile
from vendseal.media.store import FileMediaStore
from vendseal_dev.push_rows import make_image


@pytest.fixture
def media_store(settings):
    return FileMediaStore(settings.media_directory)


def upload(actor, data, extension):
    return actor.put(f"/media/{hashlib.sha256(data).hexdigest()}.{extension}", content=data)


def make_png_with_declared_size(width, height):
    _, data = make_image("png")
    chunk = b"IHDR" + struct.pack(">II", width, height) + data[24:29]
    return data[:12] + chunk + struct.pack(">I", zlib.crc32(chunk)) + data[33:]


def list_files(settings):
    return [path.name for path in settings.media_directory.rglob("*") if path.is_file()]


@pytest.mark.parametrize(("extension", "media_type"), [("jpg", "image/jpeg"), ("png", "image/png")])
def test_uploaded_file_can_be_downloaded_by_a_colleague(technician, admin, extension, media_type):
    key, data = make_image(extension)

    assert technician.put(f"/media/{key}", content=data).json() == {"remoteKey": key}
    response = admin.get(f"/media/{key}")
    assert (response.content, response.headers["Content-Type"]) == (data, media_type)


def test_another_organization_cannot_download_the_file(technician, other_tenant):
    key = technician.upload_image()

    assert other_tenant.admin.get(f"/media/{key}").status_code == 404


def test_concurrent_uploads_store_one_file_and_one_row(session, settings, tenant, technician):
    key, data = make_image()

    with ThreadPoolExecutor(4) as pool:
        statuses = set(pool.map(lambda _: upload(technician, data, "jpg").status_code, range(4)))

    assert (statuses, list_files(settings)) == ({200}, [key])
    assert session.scalars(select(MediaFile.key).filter_by(org_id=tenant.id)).all() == [key]


def test_repeated_upload_repairs_a_damaged_file(tenant, technician, media_store):
    key, data = make_image()
    upload(technician, data, "jpg")
    media_store.get_path(tenant.id, key).write_bytes(b"damaged")

    upload(technician, data, "jpg")

    assert technician.get(f"/media/{key}").content == data


def test_body_with_another_hash_is_refused_and_not_stored(technician, settings):
    key, data = make_image()

    response = technician.put(f"/media/{key}", content=data[:-1])

    assert (response.status_code, response.json()["code"]) == (422, "hash_mismatch")
    assert list_files(settings) == []


@pytest.mark.parametrize(
    ("data", "extension"),
    [
        (make_image("png")[1], "jpg"),
        (make_image("jpg")[1], "png"),
        (make_image("jpg")[1][:30], "jpg"),
        (make_image("png")[1][:20], "png"),
        (b"<svg onload='alert(1)'/>", "png"),
        (b"", "jpg"),
    ],
    ids=["png as jpg", "jpg as png", "truncated jpg", "truncated png", "svg", "empty"],
)
def test_body_that_is_not_the_image_type_is_refused(technician, data, extension):
    assert upload(technician, data, extension).json()["code"] == "invalid"


@pytest.mark.parametrize(("edge", "expected_status"), [(4096, 200), (4097, 422), (2**31 - 1, 422)])
def test_image_that_decodes_to_a_huge_size_is_refused(technician, edge, expected_status):
    data = make_png_with_declared_size(edge, edge)

    assert upload(technician, data, "png").status_code == expected_status


def test_jpeg_with_megabytes_of_header_padding_is_refused(technician):
    _, data = make_image()

    assert upload(technician, data[:2] + b"\xff" * 4_000_000 + data[2:], "jpg").status_code == 422


@pytest.mark.parametrize("key", ["photo.jpg", f"{'A' * 64}.jpg", f"{'a' * 64}.svg", "%2e%2e"])
def test_malformed_key_is_refused(technician, key):
    assert technician.get(f"/media/{key}").status_code == 422


def test_unwritable_directory_gives_503(technician, settings):
    settings.media_directory.write_text("A file in place of the directory.")

    response = upload(technician, make_image()[1], "jpg")

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
