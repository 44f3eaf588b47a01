"""Sends extreme values to every query parameter in the OpenAPI document."""

import pytest

from vendseal_dev.push_rows import make_line

# As they appear in a URL.
EXTREME_VALUES = [
    "",
    "%00",
    "%ED%A0%80",
    "%25_%5C",
    "-1",
    "100000",
    "9" * 30,
    "0001-01-01",
    "0002-01-01",
    "9998-12-31",
    "9999-12-31",
    "0001-01-01T00:00:00%2B23:59",
    "9999-12-31T23:59:59-23:59",
]
REQUIRED_VALUES = {"format": "csv", "from": "0002-01-01", "to": "9998-12-31"}


@pytest.fixture
def operations(app, customer):
    path_values = {
        "entity": "customers",
        "name": "visits",
        "extension": "csv",
        "customer_id": customer["id"],
    }
    return {
        path.format_map(path_values): parameters
        for path, methods in app.openapi()["paths"].items()
        if (parameters := list_query_parameters(methods.get("get", {})))
        and not path.startswith("/api/shared/")
    }


def list_query_parameters(operation):
    return [item for item in operation.get("parameters", []) if item["in"] == "query"]


def iterate_urls(operations):
    for path, parameters in operations.items():
        names = [item["name"] for item in parameters if item["required"]]
        required = {name: REQUIRED_VALUES[name] for name in names}
        for parameter in parameters:
            for value in EXTREME_VALUES:
                query = required | {parameter["name"]: value}
                yield path + "?" + "&".join(map("=".join, query.items()))


def test_no_query_value_causes_a_server_error(admin, machine, article, operations):
    admin.store_report(machine, restockLines=[make_line(article)])

    statuses = {
        admin.office.get(url, headers=admin.headers).status_code for url in iterate_urls(operations)
    }

    assert statuses == {200, 404, 422}
