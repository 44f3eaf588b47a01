import pytest

from vendseal.text import fold_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Harbor \n LOGISTICS ", "harbor logistics"),
        ("Café", "cafe"),
        ("Cafe\u0301", "cafe"),
        ("Süßwaren Łódź", "susswaren lodz"),
        ("İSTANBUL", "istanbul"),
        ("ＶＭ－１", "vm-1"),
    ],
)
def test_fold_text_removes_case_accents_and_extra_spaces(text, expected):
    assert fold_text(text) == expected
