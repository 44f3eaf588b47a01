import csv
import io

URL = "/api/office/invoicing"
OCTOBER = {"from": "2026-10-01", "to": "2026-10-31"}
NOVEMBER = {"from": "2026-11-01", "to": "2026-11-30"}
DECEMBER = {"from": "2026-12-01", "to": "2026-12-31"}


class Invoicing:
    """An admin's invoicing requests."""

    def __init__(self, admin):
        self.office = admin.office

    def get_draft(self, period):
        return self.office.get(f"{URL}/draft", params=period).json()

    def get_draft_statement(self, period, customer):
        return self.office.get(f"{URL}/draft/customers/{customer['id']}", params=period).json()

    def request_batch(self, period, **fields):
        return self.office.post(f"{URL}/batches", json=period | fields)

    def create_batch(self, period, **fields):
        response = self.request_batch(period, **fields)
        assert response.status_code == 201, response.text
        return response.json()

    def get_batch(self, batch):
        return self.office.get(f"{URL}/batches/{batch['id']}").json()

    def void_batch(self, batch):
        return self.office.post(f"{URL}/batches/{batch['id']}/void")

    def download_file(self, batch, name):
        return self.office.get(f"{URL}/batches/{batch['id']}/files/{name}")

    def read_csv(self, batch, name):
        text = self.download_file(batch, name).content.decode("utf-8-sig")
        return list(csv.DictReader(io.StringIO(text)))

    def get_goods_quantities(self, batch):
        rows = self.read_csv(batch, "lines.csv")
        return [int(row["Quantity"]) for row in rows if row["Type"] == "Goods"]
