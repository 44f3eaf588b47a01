import pytest

from tests.pdf.reading import decode_first_label, read_pages, read_text
from vendseal.pdf.labels import MachineLabel, render_label_sheets


def render_label(code="VM-0142", location_label="Canteen"):
    return render_label_sheets([MachineLabel(code, location_label, "Harbor Logistics")], "Demo")


@pytest.mark.parametrize("code", ["7", "VM-0142", "mixed_Case-00", "aB3-" * 16])
def test_rendered_label_decodes_to_machine_code(code):
    assert decode_first_label(render_label(code)) == code


def test_label_prints_longest_code_in_full():
    assert "W" * 64 in read_text(render_label("W" * 64)).replace(" ", "")


def test_label_marks_truncated_location_with_ellipsis():
    assert "… Harbor Logistics" in read_text(render_label(location_label="Hall " * 40))


def test_fifteenth_label_starts_second_sheet():
    labels = [MachineLabel(f"VM-{index}", "Hall", "Harbor Logistics") for index in range(15)]

    pages = read_pages(render_label_sheets(labels, "Demo"))

    assert [page.count("VM-") for page in pages] == [14, 1]
