from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from inkhop_api.rate_limit.counters import delete_expired_counters
from inkhop_api.rate_limit.routing import normalize_client_address

EXPIRE_COUNTERS = "UPDATE rate_limit_counters SET expires_at = now()"


def request_status(client, install_id=None):
    headers = {"X-Install-Id": str(install_id)} if install_id else None
    return client.get("/languages", headers=headers).status_code


def test_an_install_is_limited_after_its_last_allowed_request(start_client):
    client = start_client(translate_requests_per_minute=2)

    assert [request_status(client) for _ in range(3)] == [200, 200, 429]


def test_a_limited_install_does_not_use_up_the_limit_of_its_address(start_client):
    client = start_client(translate_requests_per_minute=1, address_limit_multiplier=2)
    for _ in range(5):
        request_status(client)

    assert request_status(client, uuid4()) == 200


def test_another_spelling_of_an_install_id_shares_its_limit(start_client):
    client = start_client(translate_requests_per_minute=1)
    install_id = uuid4()
    request_status(client, install_id)

    assert request_status(client, install_id.hex.upper()) == 429


def test_new_install_ids_do_not_evade_the_limit_of_their_address(start_client):
    client = start_client(translate_requests_per_minute=1, address_limit_multiplier=2)

    assert [request_status(client, uuid4()) for _ in range(3)] == [200, 200, 429]


@pytest.mark.parametrize("route_group", ["extract", "chat", "transcribe"])
def test_each_route_group_has_its_own_limit(start_client, route_group):
    client = start_client(**{f"{route_group}_requests_per_minute": 1})
    request_status(client)

    assert [client.post(f"/{route_group}").status_code for _ in range(2)] == [422, 429]


def test_two_servers_share_one_limit_under_concurrent_requests(start_client):
    settings = {"rate_limit_secret": uuid4().hex, "translate_requests_per_minute": 10}
    clients = [start_client(**settings), start_client(**settings)]
    install_id = uuid4()

    with ThreadPoolExecutor(6) as executor:
        statuses = Counter(executor.map(request_status, clients * 15, [install_id] * 30))

    assert statuses == {200: 10, 429: 20}


@pytest.fixture
def limited_client(start_client, scratch_database_url):
    """A client that has used up its limit."""
    client = start_client(database_url=scratch_database_url, translate_requests_per_minute=1)
    request_status(client)
    return client


def test_retry_after_is_the_remainder_of_the_window(limited_client, scratch_connection):
    scratch_connection.execute(f"{EXPIRE_COUNTERS} + interval '20 seconds'")

    response = limited_client.get("/languages")

    assert response.json()["code"] == "rate_limited"
    assert 10 < int(response.headers["Retry-After"]) <= 20


def test_a_new_window_starts_when_the_last_one_ends(limited_client, scratch_connection):
    scratch_connection.execute(EXPIRE_COUNTERS)

    assert [request_status(limited_client) for _ in range(2)] == [200, 429]


def test_the_cleanup_deletes_expired_counters_only(limited_client, scratch_connection):
    scratch_connection.execute(EXPIRE_COUNTERS)
    limited_client.post("/chat")

    with limited_client.app.state.database.connect() as connection:
        delete_expired_counters(connection)

    rows = scratch_connection.execute("SELECT expires_at > now() FROM rate_limit_counters")
    assert rows.fetchall() == [(True,), (True,)]


@pytest.mark.parametrize(
    ("host", "expected_address"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_an_address_identifies_one_subscriber(host, expected_address):
    assert normalize_client_address(host) == expected_address
