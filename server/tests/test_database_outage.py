import select
import socket
import socketserver
from contextlib import suppress

import pytest
from sqlalchemy import make_url

from tests.support import serve_in_thread
from vendseal_dev.push_rows import make_line, make_report


class ProxyHandler(socketserver.BaseRequestHandler):
    """Forwards a connection to PostgreSQL, and cuts it when `server.is_cut` says so."""

    def handle(self):
        with socket.create_connection(self.server.target) as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            while True:
                for source in select.select(peers, [], [])[0]:
                    data = source.recv(65536)
                    if not data or self.server.is_cut(data):
                        return
                    peers[source].sendall(data)


@pytest.fixture
def proxy(database_url):
    url = make_url(database_url)
    with serve_in_thread(ProxyHandler) as server:
        server.target = (url.host, url.port or 5432)
        server.is_cut = lambda data: False
        yield server


@pytest.fixture
def settings(settings, proxy):
    host, port = proxy.server_address
    url = make_url(settings.database_url).set(host=host, port=port, query={"sslmode": "disable"})
    return settings.model_copy(update={"database_url": url.render_as_string(hide_password=False)})


def test_health_is_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/sync/pull"])
def test_outage_gives_503(proxy, technician, path):
    proxy.is_cut = lambda data: True

    response = technician.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


def test_server_recovers_without_a_restart(proxy, technician):
    proxy.is_cut = lambda data: True
    technician.get("/sync/pull")

    proxy.is_cut = lambda data: False

    assert technician.get("/sync/pull").status_code == 200


@pytest.mark.parametrize("statement", [b'COPY "restock_lines"', b'COPY "audit_entries"', b"COMMIT"])
def test_push_that_loses_its_connection_gives_503_and_stores_nothing(
    proxy, technician, machine, article, statement
):
    report = make_report(technician.profile, machine, restockLines=[make_line(article)])
    proxy.is_cut = lambda data: statement in data

    response = technician.post("/sync/push", json={"reports": [report]})
    proxy.is_cut = lambda data: False

    assert response.status_code == 503
    assert technician.push_one(report=report)["code"] == "applied"
