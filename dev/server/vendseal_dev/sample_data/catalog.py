"""The sample organization's customers, articles and machines."""

from dataclasses import dataclass, replace
from typing import Literal


@dataclass(frozen=True)
class SampleCustomer:
    name: str
    contact_name: str | None
    billing_ref: str | None
    notes: str | None = None


@dataclass(frozen=True)
class SampleArticle:
    name: str
    sku: str | None
    unit: Literal["piece", "box", "kg"]
    usage: Literal["current", "archived", "unused"] = "current"


@dataclass(frozen=True)
class SampleMachine:
    code: str
    location_label: str
    customer_index: int
    technician_index: int
    days_between_visits: int
    days_since_last_visit: int | None  # None: never serviced.
    is_new: bool = False
    is_removed: bool = False


@dataclass(frozen=True)
class Catalog:
    customers: list[SampleCustomer]
    articles: list[SampleArticle]
    machines: list[SampleMachine]


SAMPLE_CATALOG = Catalog(
    customers=[
        SampleCustomer("Harbor Logistics", "Site contact", "HL-20417", "Sign in at gate 2."),
        SampleCustomer("Northside Clinic", "Facility manager", "NC-00832", "Visit before 10:00."),
        SampleCustomer("Lakeview Cinema", "Duty manager", "LC-11905"),
        SampleCustomer("Central Station", "Station office", "PO 4471-B", "Safety vest required."),
        SampleCustomer("Riverside Gym", "Front desk", "RG-00316"),
        SampleCustomer("Westfield College", "Campus services", "WC-77120", "Closed on holidays."),
        SampleCustomer("Café Belvédère", "Shift lead", "CB-00058"),
        SampleCustomer("Parkside Hotel", None, None),
    ],
    articles=[
        SampleArticle("Sour cherry gums", "00417", "piece"),
        SampleArticle("Milk chocolate bar", "00102", "box"),
        SampleArticle("Gumballs, mixed", "00730", "kg"),
        SampleArticle("Mint drops", "00421", "piece"),
        SampleArticle("Salted caramel bites", "00435", "piece"),
        SampleArticle("Peanut crunch bar", "00118", "piece"),
        SampleArticle("Fruit chews", "00442", "piece"),
        SampleArticle("Licorice wheels", "00456", "piece"),
        SampleArticle("Crème brûlée toffee", "00463", "piece"),
        SampleArticle("Hazelnut wafer", "00125", "box"),
        SampleArticle("Dark chocolate 70%", "00109", "box"),
        SampleArticle("Lollipops, assorted", None, "box"),
        SampleArticle("Jelly beans", "00744", "kg"),
        SampleArticle("Chocolate lentils", "00751", "kg"),
        SampleArticle("Cinnamon stars", "00901", "box", "archived"),
        SampleArticle("Sugar-free lemon drops", "00470", "piece", "unused"),
    ],
    machines=[
        SampleMachine("VM-0142", "Canteen, 2nd floor", 0, 0, 7, 7),
        SampleMachine("VM-0143", "Drivers' lounge", 0, 0, 7, 2),
        SampleMachine("VM-0144", "Warehouse B", 0, 1, 14, 9),
        SampleMachine("VM-0145", "Gatehouse", 0, 1, 14, 44),
        SampleMachine("VM-0077", "Main lobby", 1, 0, 6, 0),
        SampleMachine("VM-0078", "Staff room", 1, 0, 12, 0),
        SampleMachine("VM-0079", "Outpatient waiting area", 1, 2, 10, 4),
        SampleMachine("VM-0203", "Foyer east", 2, 1, 5, 1),
        SampleMachine("VM-0204", "Foyer west", 2, 1, 5, 1),
        SampleMachine("VM-0205", "Upper gallery", 2, 2, 14, 37),
        SampleMachine("VM-0018", "Station hall, gate B", 3, 0, 4, 3),
        SampleMachine("VM-0019", "Platform 4", 3, 0, 8, 0),
        SampleMachine("VM-0020", "Platform 9", 3, 2, 8, 1),
        SampleMachine("VM-0021", "Old ticket hall", 3, 2, 14, 26, is_removed=True),
        SampleMachine("VM-0231", "Reception", 4, 2, 9, 2, is_new=True),
        SampleMachine("VM-0232", "Changing rooms", 4, 2, 14, None),
        SampleMachine("VM-0310", "Library entrance", 5, 1, 9, 3),
        SampleMachine("VM-0311", "Student union", 5, 1, 7, 5),
        SampleMachine("VM-0312", "Science building", 5, 2, 14, 18),
        SampleMachine("VM-0313", "Sports hall", 5, 1, 14, 58),
        SampleMachine("VM-0056", "Terrace entrance", 6, 0, 11, 6),
        SampleMachine("VM-0057", "Bakery counter", 6, 2, 13, 12),
        SampleMachine("VM-0401", "Conference level", 7, 1, 12, 8, is_new=True),
        SampleMachine("VM-0402", "Pool corridor", 7, 0, 15, 23),
    ],
)


def lengthen_names(catalog: Catalog) -> Catalog:
    """Return `catalog` with long names, for layout checks. The first machine keeps its code."""
    customers = [
        replace(
            customer,
            name=f"{customer.name} International Property and Facility Management Cooperative",
            contact_name="Deputy head of facilities, catering and building services",
            billing_ref=f"COSTCENTER000048213977PURCHASEORDER{index:012}",
        )
        for index, customer in enumerate(catalog.customers)
    ]
    articles = [
        replace(
            article,
            name=f"{article.name}, extra large resealable family pack, limited anniversary edition",
            sku=f"0040123456789012345678901234{index:04}",
        )
        for index, article in enumerate(catalog.articles)
    ]
    machines = [
        replace(
            machine,
            code=f"{machine.code}-NORTH_REGION_DEPOT_000000482139" if index else machine.code,
            location_label=f"{machine.location_label}, behind the freight elevators in the "
            "Verwaltungsgebäudeerweiterung",
        )
        for index, machine in enumerate(catalog.machines)
    ]
    return Catalog(customers, articles, machines)
