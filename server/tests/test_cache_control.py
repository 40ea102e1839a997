def test_pull_response_forbids_caching(admin_client):
    response = admin_client.get("/sync/pull").raise_for_status()

    assert response.headers["Cache-Control"] == "no-store"


def test_error_response_forbids_caching(anonymous_client):
    response = anonymous_client.get("/sync/pull")

    assert response.headers["Cache-Control"] == "no-store"
