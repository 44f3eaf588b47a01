import hashlib
import io
import json
from datetime import timedelta
from zipfile import ZipFile

import pytest

from tests.support import START_TIME
from vendseal.all_models import Base
from vendseal.archive import media
from vendseal.archive.tables import ARCHIVED_MODELS
from vendseal.archive.zip_stream import CHUNK_SIZE, ZipEntry, stream_zip
from vendseal.hashing import hash_text
from vendseal_dev.push_rows import make_customer, make_line

URL = "/api/office/archive"

SECRET_OR_INTERNAL_TABLES = {
    "capped_edits",
    "rate_limit_counters",
    "sent_reminders",
    "sessions",
    "shared_reports",
    "sign_in_codes",
}
TABLES_ARCHIVED_AS_FILES = {"invoice_files", "media_files", "restock_lines"}


def download_archive(actor):
    response = actor.office.get(URL)
    assert response.status_code == 200, response.text
    return read_zip(response.content)


def read_zip(data):
    with ZipFile(io.BytesIO(data)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def read_rows(files, table_name):
    return [json.loads(line) for line in files[f"data/{table_name}.jsonl"].splitlines()]


def read_volumes(files):
    return [read_zip(data) for name, data in files.items() if name.startswith("media/")]


@pytest.fixture
def invoice_batch(admin, technician, machine):
    technician.store_report(machine)
    period = {"from": "2027-01-01", "to": "2027-01-09"}
    response = admin.office.post("/api/office/invoicing/batches", json=period)
    assert response.status_code == 201, response.text
    return response.json()


def test_archive_holds_catalog_rows(admin, machine):
    [row] = read_rows(download_archive(admin), "machines")

    assert (row["id"], row["qrCode"]) == (machine["id"], machine["qrCode"])


def test_archived_report_content_has_its_hash(admin, technician, machine):
    content = technician.store_report(machine, notes="Ελληνικά\n🍬")

    [row] = read_rows(download_archive(admin), "reports")

    assert json.loads(row["content"]) == content
    assert hashlib.sha256(row["content"].encode()).hexdigest() == row["contentHash"]


def test_archive_holds_restock_lines_as_csv(admin, technician, machine, article):
    technician.store_report(machine, restockLines=[make_line(article, batch="L2291")])

    assert b"Mint drops,00417,12,piece,L2291" in download_archive(admin)["restock-lines.csv"]


def test_archive_holds_invoice_files_unchanged(admin, invoice_batch):
    url = f"/api/office/invoicing/batches/{invoice_batch['id']}/files/batch.xlsx"

    files = download_archive(admin)

    assert files["invoices/batch-1/batch.xlsx"] == admin.office.get(url).content


def test_archive_holds_no_invoice_of_other_organization(other_tenant, invoice_batch):
    files = download_archive(other_tenant.admin)

    assert read_rows(files, "invoice_entries") == []
    assert [name for name in files if name.startswith("invoices/")] == []


def test_archive_holds_media_files(admin, tenant, media_store):
    key = admin.upload_image()

    assert read_volumes(download_archive(admin)) == [{key: media_store.read(tenant.id, key)}]


def test_archive_splits_media_into_volumes(admin, monkeypatch):
    monkeypatch.setattr(media, "FILES_PER_VOLUME", 2)
    keys = sorted(admin.upload_image() for _ in range(3))

    volumes = read_volumes(download_archive(admin))

    assert [list(volume) for volume in volumes] == [keys[:2], keys[2:]]


def test_archive_lists_file_that_store_has_lost(admin, tenant, media_store):
    key = admin.upload_image()
    del media_store.files[tenant.id, key]

    assert read_volumes(download_archive(admin)) == [{"missing-files.txt": f"{key}\n".encode()}]


def test_archive_omits_hash_of_share_secret(admin, technician, machine):
    body = {
        "name": "Accounting",
        "reportId": technician.store_report(machine)["id"],
        "lifetimeDays": 7,
    }
    secret = admin.office.post("/api/office/links", json=body).json()["secret"]

    assert hash_text(secret).encode() not in b"".join(download_archive(admin).values())


def test_every_table_is_archived_or_omitted_on_purpose():
    archived_tables = {model.__tablename__ for model in ARCHIVED_MODELS}

    omitted_tables = Base.metadata.tables.keys() - archived_tables

    assert omitted_tables == SECRET_OR_INTERNAL_TABLES | TABLES_ARCHIVED_AS_FILES


def test_archive_holds_nothing_of_other_organization(tenant, other_tenant, machine):
    tenant.technician.store_report(machine)
    tenant.technician.upload_image()
    other_tenant.admin.store(customer=make_customer(name="Northside Clinic"))

    files = download_archive(other_tenant.admin)

    data = b"".join(files.values())
    assert b"Northside Clinic" in data
    assert str(tenant.id).encode() not in data
    assert machine["qrCode"].encode() not in data
    assert read_volumes(files) == []


@pytest.mark.parametrize("expires_at", [None, START_TIME + timedelta(days=1)])
def test_archive_needs_no_subscription(create_tenant, clock, expires_at):
    admin = create_tenant(expires_at).admin
    clock.advance(days=2)

    assert len(read_rows(download_archive(admin), "users")) == 3


def test_archive_refuses_technician(technician):
    assert technician.office.get(URL).status_code == 403


def test_archive_refuses_request_without_session(client):
    assert client.get(URL).status_code == 401


def test_zip_stream_reads_entries_only_as_far_as_consumed():
    remaining_chunks = iter([bytes(CHUNK_SIZE)] * 10)
    entry = ZipEntry("large.bin", remaining_chunks, is_compressible=False)

    next(stream_zip([entry], START_TIME))

    assert len(list(remaining_chunks)) == 9
