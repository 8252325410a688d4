def test_an_airport_has_its_city_and_time_zone(client):
    airport = client.post("/airports", json={"codes": ["JFK"]}).json()["airports"]["JFK"]

    assert (airport["city"], airport["timeZone"]) == ("New York", "America/New_York")


def test_an_unknown_code_is_left_out(client):
    response = client.post("/airports", json={"codes": ["ZZZ", "OSL"]})

    assert list(response.json()["airports"]) == ["OSL"]


def test_a_city_name_is_rejected(client):
    assert client.post("/airports", json={"codes": ["Oslo"]}).status_code == 422
