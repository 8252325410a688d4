import pytest


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/extract"),
        ("POST", "/translate"),
        ("GET", "/languages"),
        ("POST", "/chat"),
        ("POST", "/transcribe"),
    ],
)
def test_a_request_without_an_install_id_is_unauthorized(client, method, path):
    del client.headers["X-Install-Id"]

    response = client.request(method, path)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_install_id")


@pytest.mark.parametrize("install_id", ["", "not-a-uuid", "0" * 33])
def test_a_malformed_install_id_is_unauthorized(client, install_id):
    assert client.get("/languages", headers={"X-Install-Id": install_id}).status_code == 401


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
def test_a_health_route_needs_no_install_id(client, path):
    del client.headers["X-Install-Id"]

    assert client.get(path).json() == {"status": "ok"}
