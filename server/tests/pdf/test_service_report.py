import hashlib

import pytest

from tests.pdf.reading import count_images, read_pages, read_text
from tests.support import execute_without_triggers
from vendseal_dev.push_rows import (
    make_id,
    make_image,
    make_line,
    make_photo,
    make_report,
    make_signature,
    make_task,
)


@pytest.fixture
def download_pdf(admin):
    def download(content):
        response = admin.office.get(f"/api/office/reports/{content['id']}/pdf")
        assert response.status_code == 200, response.text
        return response.content

    return download


@pytest.fixture
def render_pdf(technician, machine, download_pdf):
    return lambda **content: download_pdf(technician.store_report(machine, **content))


def test_pdf_lists_tasks_with_their_notes(render_pdf):
    pdf = render_pdf(tasks=[make_task("cleaning"), make_task("repair", "Coil 4")])

    assert "Cleaning Repair Coil 4" in read_text(pdf)


def test_pdf_lists_restock_line(render_pdf, article):
    line = make_line(article, quantity=1200, batch="L2291", expiry="2028-02-29")

    pdf = render_pdf(restockLines=[line])

    assert "Mint drops 00417 L2291 Feb 29, 2028 1,200 pieces" in read_text(pdf)


def test_pdf_embeds_photos_and_both_signatures(render_pdf, technician):
    pdf = render_pdf(
        photos=[make_photo(technician.upload_image()) for _ in range(5)],
        signatures=[
            make_signature(role, technician.upload_image("png"))
            for role in ("employee", "customer")
        ],
    )

    assert count_images(pdf) == 7


def test_every_page_shows_hash_and_audit_proof(technician, machine, download_pdf):
    report = make_report(technician.profile, machine, notes="line\n" * 100)
    proof = technician.push_one(report=report)["auditProof"]

    pages = read_pages(download_pdf(report["content"]))

    expected = (
        f"{report['contentHash']} Audit proof, entry {proof['sequence']} {proof['chainValue']}"
    )
    assert len(pages) > 1
    assert all(expected in page for page in pages)


@pytest.mark.parametrize(
    ("sealed_at", "expected"),
    [
        ("2026-01-31T23:30:00.000Z", "Feb 1, 2026, 00:30"),
        ("2026-03-29T00:59:59.999Z", "Mar 29, 2026, 01:59"),
        ("2026-03-29T01:00:00.000Z", "Mar 29, 2026, 03:00"),
    ],
)
def test_pdf_shows_times_in_organization_time_zone(render_pdf, sealed_at, expected):
    assert expected in read_text(render_pdf(sealedAt=sealed_at))


@pytest.mark.parametrize(
    "notes", ["Łódź Ærø Việt Ελληνικά Столовая", '<b>R&D</b> &amp; <img src="logo.png"/> <para']
)
def test_pdf_prints_text_as_typed(render_pdf, notes):
    assert notes in read_text(render_pdf(notes=notes))


def test_pdf_prints_code_point_of_character_that_font_lacks(render_pdf):
    assert "Tokyo [U+6771] [U+1F36C]" in read_text(render_pdf(notes="Tokyo 東 🍬"))


def test_pdf_explains_code_points(render_pdf):
    assert "a character that this font lacks" in read_text(render_pdf(notes="東"))


def test_pdf_paginates_200_restock_lines_under_repeated_header(render_pdf, article):
    lines = [make_line(article, batch=f"LOT{index}") for index in range(200)]

    pages = [page for page in read_pages(render_pdf(restockLines=lines)) if "LOT" in page]

    assert sum(page.count("LOT") for page in pages) == 200
    assert all("Article SKU Batch Expiry Quantity" in page for page in pages)


@pytest.mark.parametrize(
    "notes", ["Ж" * 5000, "Ж " * 2500, "Ж\n" * 500], ids=["word", "words", "lines"]
)
def test_pdf_keeps_all_of_longest_notes(render_pdf, notes):
    pdf = render_pdf(notes=notes, tasks=[make_task(note=notes)])

    assert read_text(pdf).count("Ж") == 2 * notes.count("Ж")


def test_pdf_keeps_all_of_row_that_is_taller_than_page(render_pdf, article):
    pdf = render_pdf(restockLines=[make_line(article, sku="🍬" * 200)])

    assert read_text(pdf).replace("[U+…]", "").count("[") == 200


def test_pdf_marks_photo_that_is_not_uploaded(render_pdf):
    assert "Photo not uploaded yet" in read_text(render_pdf(photos=[make_photo()]))


@pytest.mark.parametrize("stored_data", [None, make_image()[1]], ids=["lost", "replaced"])
def test_pdf_marks_photo_that_store_has_lost(render_pdf, tenant, media_store, stored_data):
    key = tenant.technician.upload_image()
    media_store.files[tenant.id, key] = stored_data

    assert "Photo missing or damaged" in read_text(render_pdf(photos=[make_photo(key)]))


def test_pdf_marks_photo_whose_pixels_do_not_decode(render_pdf, technician):
    data = make_image(size=(400, 400))[1][:-1000]
    key = f"{hashlib.sha256(data).hexdigest()}.jpg"
    technician.put(f"/media/{key}", content=data)

    assert "Photo missing or damaged" in read_text(render_pdf(photos=[make_photo(key)]))


def test_pdf_of_corrected_report_names_its_replacement(technician, machine, download_pdf):
    original = technician.store_report(machine)
    correction = technician.store_report(machine, correctsReportId=original["id"])

    assert f"replaced by report {correction['id'][:8].upper()}" in read_text(download_pdf(original))


def test_pdf_of_correction_names_original_that_has_not_arrived(render_pdf):
    original_id = make_id()

    pdf = render_pdf(correctsReportId=original_id)

    assert f"It replaces report {original_id[:8].upper()}." in read_text(pdf)


def test_pdf_warns_when_stored_content_was_altered(technician, machine, services, download_pdf):
    content = technician.store_report(machine)
    statement = "UPDATE reports SET content = replace(content, 'Canteen', 'Lobby') WHERE id = :id"
    execute_without_triggers(services, statement, id=content["id"])

    assert "This report was changed after signing" in read_text(download_pdf(content))
