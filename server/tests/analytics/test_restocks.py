def get_quantities(items):
    return [(item["quantity"], item["unit"]) for item in items]


def test_article_total_adds_all_customers(visit, get_insight, article, second_machine):
    visit("2026-11-01", lines=[(article, 10), (article, 4)])
    visit("2026-11-01", lines=[(article, 6)], machine=second_machine)

    assert get_quantities(get_insight("articles")) == [(20, "piece")]


def test_restocks_are_listed_per_article_and_customer(visit, get_insight, article, second_machine):
    visit("2026-11-01", lines=[(article, 10)])
    visit("2026-11-01", lines=[(article, 16)], machine=second_machine)

    items = get_insight("restocks")["items"]

    assert [(item["name"], item["customerName"], item["quantity"]) for item in items] == [
        ("Mint drops", "Northside Clinic", 16),
        ("Mint drops", "Harbor Logistics", 10),
    ]


def test_pieces_are_never_added_to_boxes(visit, get_insight, article):
    visit("2026-11-01", lines=[(article, 10)])
    visit("2026-11-02", lines=[(article | {"unit": "box"}, 2)])

    assert get_quantities(get_insight("articles")) == [(2, "box"), (10, "piece")]


def test_corrected_quantity_replaces_the_original(visit, get_insight, article):
    visit("2026-11-02", lines=[(article, 20)], corrects=visit("2026-11-01", lines=[(article, 10)]))

    assert get_quantities(get_insight("articles")) == [(20, "piece")]


def test_period_limits_the_lines(visit, get_insight, article):
    visit("2026-11-30T22:59", lines=[(article, 1)])
    visit("2026-11-30T23:00", lines=[(article, 10)])

    assert get_quantities(get_insight("articles", to="2026-11-30")) == [(1, "piece")]


def test_customer_filter_limits_the_lines(visit, get_insight, article, customer, second_machine):
    visit("2026-11-01", lines=[(article, 1)])
    visit("2026-11-01", lines=[(article, 10)], machine=second_machine)

    assert get_quantities(get_insight("articles", customerId=customer["id"])) == [(1, "piece")]
