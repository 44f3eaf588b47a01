import json

import pytest

from vendseal.body_limit import MEGABYTE
from vendseal_dev.push_rows import make_customer, make_image, make_report

JSON_HEADERS = {"Content-Type": "application/json"}
MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"customers": [',
    "not UTF-8": b'{"customers": "\xff"}',
    "array": b"[]",
    "null": b"null",
    "deep arrays": b"[" * 500_000,
    "deep objects": b'{"a":' * 100_000,
    "huge integer": b'{"customers": ' + b"9" * 100_000 + b"}",
    "surrogate key": b'{"\\ud800": []}',
    "surrogate value": b'{"email": "\\ud800@example.com"}',
    "object for array": b'{"reports": {}}',
}


def get_error(response):
    return response.status_code, response.json()["code"]


def push_with_escapes(actor, **rows):
    """The client's own encoder cannot send a lone surrogate."""
    return actor.post("/sync/push", content=json.dumps(rows), headers=JSON_HEADERS).json()[
        "results"
    ]


@pytest.mark.parametrize("is_chunked", [False, True], ids=["with length", "chunked"])
@pytest.mark.parametrize(
    ("method", "path", "megabytes"),
    [
        ("POST", "/sync/push", 8),
        ("PUT", f"/media/{make_image()[0]}", 5),
        ("POST", "/auth/verify", 1),
    ],
    ids=["push", "media", "other"],
)
def test_oversized_body_gets_413(technician, method, path, megabytes, is_chunked):
    body = b" " * (megabytes * MEGABYTE + 1)

    response = technician.request(
        method, path, content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "too_large")


def test_push_of_exactly_8_mb_is_accepted(technician):
    assert technician.post("/sync/push", content=b"{}".ljust(8 * MEGABYTE)).status_code == 200


@pytest.mark.parametrize(("row_count", "expected_status"), [(500, 200), (501, 413)])
def test_push_is_limited_to_500_rows(technician, row_count, expected_status):
    body = {"reports": [{}] * 250, "loginEvents": [{}] * (row_count - 250)}

    assert technician.post("/sync/push", json=body).status_code == expected_status


def test_push_with_millions_of_json_values_gets_413(technician):
    body = b'{"reports": [[' + b"{}," * 2_000_000 + b"{}]]}"

    assert get_error(technician.post("/sync/push", content=body)) == (413, "too_large")


def test_punctuation_in_text_does_not_count_as_json_values(technician, machine):
    reports = [make_report(technician.profile, machine, notes='{,"[\\' * 1000) for _ in range(300)]

    assert {result["code"] for result in technician.push(reports=reports)} == {"applied"}


@pytest.mark.parametrize("path", ["/sync/push", "/auth/request-code"])
@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_malformed_body_gets_a_4xx_error_body(technician, path, body):
    response = technician.post(path, content=body, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert response.json().keys() >= {"code", "message"}


@pytest.mark.parametrize(
    "fields",
    [{"name": "\ud800"}, {"id": "\ud800"}, {"email": "\ud800"}, {"createdAt": "\ud800"}],
    ids=str,
)
def test_lone_surrogate_fails_only_its_catalog_row(admin, fields):
    results = push_with_escapes(admin, customers=[make_customer(**fields), make_customer()])

    assert [result["status"] for result in results] == [422, 200]


@pytest.mark.parametrize(
    "fields",
    [{"notes": "\ud800"}, {"\ud800": 1}, {"version": float("nan")}, {"notes": [[[]]]}],
    ids=str,
)
def test_unserializable_value_fails_only_its_report(technician, machine, fields):
    invalid, valid = (make_report(technician.profile, machine) for _ in range(2))
    invalid["content"] |= fields

    results = push_with_escapes(technician, reports=[invalid, valid])

    assert [result["status"] for result in results] == [422, 200]


def test_report_with_many_unknown_keys_is_refused_by_its_key_count(technician, machine):
    report = make_report(technician.profile, machine, **dict.fromkeys(map(str, range(1000))))

    assert "at most 32 keys" in technician.push_one(report=report)["message"]


def test_push_is_authenticated_before_its_body_is_parsed(client):
    assert client.post("/sync/push", content=b"[", headers=JSON_HEADERS).status_code == 401


def test_unknown_path_gets_an_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
