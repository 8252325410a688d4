import json


def test_the_reply_holds_the_text_of_the_photo(client, read_sample):
    response = client.post("/extract", files={"image": read_sample("receipt.jpg")})

    assert "23,40" in response.json()["recognizedText"]


def test_more_than_1000_text_lines_are_rejected(client, read_sample):
    line = {"text": "Total", "boundingBox": {"x": 0, "y": 0, "width": 1, "height": 0.1}}

    response = client.post(
        "/extract",
        files={"image": read_sample("receipt.jpg")},
        data={"textLines": json.dumps([line] * 1001)},
    )

    assert response.json() == {"code": "invalid_request", "message": "body.textLines: too_long"}
