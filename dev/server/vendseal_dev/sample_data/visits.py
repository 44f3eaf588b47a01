"""Plans the sample organization's service history, relative to the current time."""

from dataclasses import dataclass, field, replace
from datetime import date, datetime, timedelta
from itertools import groupby
from random import Random

from vendseal_dev.sample_data.catalog import Catalog, SampleArticle, SampleMachine

HISTORY_DAY_COUNT = 70
_NEW_MACHINE_DAY_COUNT = 25
_ARCHIVED_DAY_COUNT = 30
_QUANTITIES = {"piece": [12, 18, 24, 24, 30, 36, 48], "box": [1, 2, 2, 3, 4], "kg": [1, 2, 3, 5]}
_TASK_SETS = [
    *[["refill"]] * 5,
    *[["cleaning", "refill"]] * 5,
    *[["refill", "inspection"]] * 2,
    ["refill", "repair"],
    ["cleaning", "inspection"],
    ["repair"],
]
_REPAIR_NOTES = [
    "Replaced the coin validator.",
    "Freed a jammed spiral.",
    "Replaced the LED strip.",
]
_REPORT_NOTES = [
    "Top row was sold out. The customer asks for more chocolate.",
    "The door seal is worn and should be replaced on the next visit.",
    "Removed two packs that were past their date.",
]


@dataclass(frozen=True)
class SampleLine:
    article: SampleArticle
    quantity: int
    batch: str | None = None
    expiry: date | None = None


@dataclass(frozen=True, eq=False)
class Visit:
    machine: SampleMachine
    sealed_at: datetime
    task_types: list[str]
    lines: list[SampleLine] = field(default_factory=list)
    repair_note: str | None = None
    notes: str | None = None
    photo_count: int = 0
    corrects: "Visit | None" = None


def plan_visits(catalog: Catalog, now: datetime) -> list[Visit]:
    """Return the visits in time order. `now` is in the organization's time zone."""
    random = Random(1)
    schedule = sorted(
        (
            (days_ago, machine.technician_index, machine)
            for machine in catalog.machines
            for days_ago in _list_visit_days(machine)
        ),
        key=lambda entry: entry[:2],
    )
    visits = []
    for (days_ago, _), entries in groupby(schedule, key=lambda entry: entry[:2]):
        time_of_day = timedelta(hours=7, minutes=random.randint(0, 40))
        for _, _, machine in entries:
            time_of_day += timedelta(seconds=random.randint(1500, 2700 if days_ago == 0 else 9000))
            sealed_at = _get_past_time(now, days_ago, time_of_day)
            visits.append(_plan_visit(catalog, machine, days_ago, sealed_at, random))
    visits.append(_plan_correction(visits, catalog.machines[1]))
    return sorted(visits, key=lambda visit: visit.sealed_at)


def _list_visit_days(machine: SampleMachine) -> range:
    if machine.days_since_last_visit is None:
        return range(0)
    day_count = _NEW_MACHINE_DAY_COUNT if machine.is_new else HISTORY_DAY_COUNT
    return range(machine.days_since_last_visit, day_count, machine.days_between_visits)


def _get_past_time(now: datetime, days_ago: int, time_of_day: timedelta) -> datetime:
    midnight = now.replace(hour=0, minute=0, second=0, microsecond=0)
    if days_ago == 0:
        # Before noon, the morning's visits are compressed into the part of the day that has passed.
        time_of_day *= min(1, (now - midnight) / timedelta(hours=12))
    return midnight - timedelta(days=days_ago) + time_of_day


def _plan_visit(
    catalog: Catalog, machine: SampleMachine, days_ago: int, sealed_at: datetime, random: Random
) -> Visit:
    visit_days = _list_visit_days(machine)
    if machine is catalog.machines[0] and days_ago == visit_days[0]:
        return _plan_showcase_visit(catalog, sealed_at)
    if machine.is_removed and days_ago == visit_days[0]:
        return Visit(machine, sealed_at, ["removal"], notes="Taken to the depot.", photo_count=1)
    is_installation = machine.is_new and days_ago == visit_days[-1]
    task_types = ["installation", "refill"] if is_installation else random.choice(_TASK_SETS)
    articles = [
        article
        for article in catalog.articles
        if article.usage == "current"
        or (article.usage == "archived" and days_ago > _ARCHIVED_DAY_COUNT)
    ]
    line_count = random.randint(2, 6) if "refill" in task_types else 0
    return Visit(
        machine,
        sealed_at,
        task_types,
        lines=[
            _plan_line(article, sealed_at.date(), days_ago, random)
            for article in random.sample(articles, line_count)
        ],
        repair_note=random.choice(_REPAIR_NOTES),
        notes=random.choice(_REPORT_NOTES) if random.random() < 0.15 else None,
        photo_count=random.choice([0, 1, 2, 2, 3]) if days_ago else 2,
    )


def _plan_line(article: SampleArticle, day: date, days_ago: int, random: Random) -> SampleLine:
    quantity = random.choice(_QUANTITIES[article.unit])
    if article.sku is None or random.random() < 0.4:
        return SampleLine(article, quantity)
    # One delivery serves several machines for three weeks, so a batch search finds many reports.
    batch = f"L{article.sku[-3:]}{9 - days_ago // 21}"
    return SampleLine(article, quantity, batch, (day + timedelta(days=240)).replace(day=28))


def _plan_showcase_visit(catalog: Catalog, sealed_at: datetime) -> Visit:
    """Return the first machine's last visit, whose values the browser tests rely on."""
    piece_article, box_article, kg_article = catalog.articles[:3]
    return Visit(
        catalog.machines[0],
        sealed_at,
        ["cleaning", "refill", "inspection"],
        lines=[
            SampleLine(piece_article, 24, "L2291", sealed_at.date() + timedelta(days=240)),
            SampleLine(box_article, 2),
            SampleLine(kg_article, 3),
        ],
        notes=_REPORT_NOTES[0],
        photo_count=3,
    )


def _plan_correction(visits: list[Visit], machine: SampleMachine) -> Visit:
    original = max(
        (visit for visit in visits if visit.machine is machine and visit.lines),
        key=lambda visit: visit.sealed_at,
    )
    first_line, *other_lines = original.lines
    return replace(
        original,
        sealed_at=original.sealed_at + timedelta(minutes=14),
        lines=[replace(first_line, quantity=first_line.quantity * 2), *other_lines],
        notes="The first article was counted for one row instead of two.",
        corrects=original,
    )
