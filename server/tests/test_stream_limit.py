import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from vendseal.database import MAX_STREAM_SESSIONS

EXPORT_URL = "/api/office/reports/export?format=csv"
TIMEOUT_SECONDS = 30


@pytest.fixture
def finish_downloads(admin, media_store, monkeypatch):
    """Occupy every stream session with a download that stalls until this function is called."""
    admin.upload_image()
    all_stalled = threading.Barrier(MAX_STREAM_SESSIONS + 1, timeout=TIMEOUT_SECONDS)
    may_continue = threading.Event()

    def stall_read(*_):
        all_stalled.wait()
        may_continue.wait()

    def finish():
        may_continue.set()
        pool.shutdown()

    monkeypatch.setattr(media_store, "read", stall_read)
    pool = ThreadPoolExecutor(MAX_STREAM_SESSIONS)
    for _ in range(MAX_STREAM_SESSIONS):
        pool.submit(admin.office.get, "/api/office/archive")
    all_stalled.wait()
    yield finish
    finish()


@pytest.mark.parametrize(
    ("method", "url"),
    [
        ("GET", EXPORT_URL),
        ("GET", "/api/office/archive"),
        ("GET", "/api/office/insights/workers/export.csv"),
        ("POST", "/api/office/audit/verification"),
    ],
)
def test_stream_past_the_limit_gets_503(admin, finish_downloads, method, url):
    assert admin.office.request(method, url).status_code == 503


def test_sync_works_while_downloads_stall(technician, finish_downloads):
    assert technician.get("/sync/pull").status_code == 200


def test_finished_download_frees_its_session(admin, finish_downloads):
    finish_downloads()

    assert admin.office.get(EXPORT_URL).status_code == 200
