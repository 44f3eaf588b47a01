"""Reads a PDF back as a viewer or a scanner would."""

import cv2
import pypdfium2


def read_pages(pdf):
    """Return the text of each page, with single spaces for all whitespace."""
    return [
        " ".join(page.get_textpage().get_text_range().split())
        for page in pypdfium2.PdfDocument(pdf)
    ]


def read_text(pdf):
    return " ".join(read_pages(pdf))


def count_images(pdf):
    image_type = [pypdfium2.raw.FPDF_PAGEOBJ_IMAGE]
    return sum(len(list(page.get_objects(image_type))) for page in pypdfium2.PdfDocument(pdf))


def decode_first_label(pdf):
    """Rasterize the top left label at 288 dpi and return its QR payload."""
    page = pypdfium2.PdfDocument(pdf)[0]
    crop = (0, page.get_height() - 152, page.get_width() / 2, 0)
    payload, _, _ = cv2.QRCodeDetector().detectAndDecode(page.render(4, crop=crop).to_numpy())
    return payload
