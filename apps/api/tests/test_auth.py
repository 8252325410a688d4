import pytest


@pytest.mark.parametrize("install_id", ["", "not-a-uuid"])
def test_a_request_without_a_valid_install_id_is_unauthorized(client, install_id):
    response = client.post("/extract", headers={"X-Install-Id": install_id})

    assert response.status_code == 401
    assert response.json()["code"] == "invalid_install_id"


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
def test_a_health_route_needs_no_install_id(client, path):
    assert client.get(path, headers={"X-Install-Id": ""}).json() == {"status": "ok"}
