def build_vcard(*properties):
    return "\r\n".join(["BEGIN:VCARD", *properties, "END:VCARD"])


def test_a_quoted_printable_vcard_name_is_decoded(extract_payload):
    name = "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Zo=C3=AB M=C3=BCller"

    reply = extract_payload(build_vcard("VERSION:2.1", name))

    assert reply["fields"]["name"] == "Zoë Müller"


def test_a_vcard_is_decoded_without_its_fax_number(extract_payload):
    payload = build_vcard(
        "VERSION:3.0",
        "N:Okafor;Nia;;Dr.;",
        "ORG:Quillon;Sales",
        "TITLE:Director",
        "TEL;TYPE=WORK,VOICE:+12025550142",
        "TEL;TYPE=FAX:+12025550143",
        "EMAIL:nia@quillon.example",
        "URL:https://quillon.example",
        "ADR:;;12 Mill Road;Albany;NY;12207;",
    )

    assert extract_payload(payload)["fields"] == {
        "name": "Nia Okafor",
        "company": "Quillon",
        "title": "Director",
        "phones": ["+12025550142"],
        "emails": ["nia@quillon.example"],
        "website": "https://quillon.example",
        "address": "12 Mill Road, Albany, NY, 12207",
        "phoneDetails": [{"number": "+12025550142", "label": "work", "extension": None}],
    }


def test_a_mecard_is_decoded(extract_payload):
    fields = extract_payload("MECARD:N:Okafor,Nia;TEL:+12025550142;TEL:+12025550177;;")["fields"]

    assert (fields["name"], fields["phones"]) == ("Nia Okafor", ["+12025550142", "+12025550177"])


def test_a_contact_without_its_end_line_is_decoded(extract_payload):
    assert extract_payload("BEGIN:VCARD\nFN:Nia Okafor")["fields"]["name"] == "Nia Okafor"
