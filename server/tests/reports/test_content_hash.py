import json
from pathlib import Path

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from vendseal.hashing import hash_text
from vendseal.reports.document import prepare_report
from vendseal_dev.push_rows import make_line, make_report

VECTORS_PATH = Path(__file__).parents[3] / "testdata" / "hash-vectors.json"
VECTORS = json.loads(VECTORS_PATH.read_text(encoding="utf-8"))
STORABLE_CHARACTERS = st.characters(codec="utf-8", exclude_characters="\0")


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_hash_vector(vector):
    report = prepare_report(vector)

    assert report.canonical_json == vector["canonicalJson"]
    assert report.content_hash == vector["contentHash"]


@settings(
    max_examples=40,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(text=st.text(STORABLE_CHARACTERS, max_size=200))
def test_any_text_is_accepted_with_an_independently_computed_hash(
    technician, machine, article, text
):
    lines = [make_line(article, batch=text)]
    content = make_report(
        technician.profile, machine, notes=text, customerName=text, restockLines=lines
    )["content"]
    canonical_json = json.dumps(content, ensure_ascii=False, separators=(",", ":"), sort_keys=True)

    result = technician.push_one(
        report={"content": content, "contentHash": hash_text(canonical_json)}
    )

    assert result["code"] == "applied"
