def test_each_block_is_paired_with_its_translation(model_client, model_stub):
    model_stub.queue_completion({"sourceLang": "de-DE", "translations": ["Exit ", ""]})

    response = model_client.post(
        "/translate", json={"blocks": ["Ausgang", "B7"], "targetLang": "en"}
    )

    assert response.json() == {
        "blocks": [{"source": "Ausgang", "target": "Exit"}, {"source": "B7", "target": "B7"}],
        "declinedIndexes": [1],
        "sourceLang": "de",
        "isApproximate": False,
    }


def test_a_reply_that_omits_a_block_is_invalid(model_client, model_stub):
    model_stub.queue_completion({"sourceLang": "de", "translations": ["Exit"]})

    response = model_client.post(
        "/translate", json={"blocks": ["B7", "Ausgang"], "targetLang": "en"}
    )

    assert (response.status_code, response.json()["code"]) == (502, "invalid_model_reply")


def test_a_request_without_blocks_does_not_call_the_model(model_client, model_stub):
    response = model_client.post("/translate", json={"blocks": [], "targetLang": "en"})

    assert response.json()["blocks"] == []
    assert model_stub.requests == []


def test_the_operator_lists_the_target_languages(start_client, model_stub):
    client = start_client(**model_stub.settings, model_languages="en, ko")

    assert client.get("/languages").json() == {"languages": ["en", "ko"]}
