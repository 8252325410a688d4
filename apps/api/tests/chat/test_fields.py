import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from inkhop_api.chat.topics import load_topics
from inkhop_api.extraction.kinds.registry import KINDS


@pytest.mark.parametrize(
    ("kind", "question", "expected"),
    [
        ("businessCard", "What's the phone number?", "The phone number is +46 8 555 0100."),
        ("businessCard", "Where do they work?", "The company is Fjord Studio."),
        ("businessCard", "whats her email address", "The email address is mara@fjord.example."),
        ("receipt", "How much did I spend?", "The total is €23.40."),
        ("bill", "When is it due?", "It's due on Tuesday, 26 January 2027."),
        ("bill", "When do I have to pay?", "It's due on Tuesday, 26 January 2027."),
        ("bill", "When was it issued?", "The bill date is Tuesday, 5 January 2027."),
        ("bill", "How much do I owe?", "The amount due is £92.40."),
        ("bill", "How much is due?", "The amount due is £92.40."),
        ("bill", "How much do I have to pay?", "The amount due is £92.40."),
        ("bill", "Who do I pay?", "The payee is Alder Valley Water."),
        ("bill", "What reference should I use?", "The reference is AV31204477."),
        ("bill", "Which account do I pay into?", "The account is 10203040."),
        ("booking", "What's my booking reference?", "The booking reference is AL-2041."),
        ("poster", "When does it start?", "It starts on Saturday, 13 March 2027 at 19:30."),
        ("chatScreenshot", "Where is it?", "The location is Pier Hall."),
        ("boardingPass", "What's my seat?", "Your seat is 14C."),
        ("boardingPass", "Where is the flight from?", "You fly from London (LHR)."),
        ("boardingPass", "Where do we land?", "You fly to Lisbon (LIS)."),
        ("booking", "Where is it?", "The location is Quay Street 8."),
        ("booking", "When does it start?", "It starts on Sunday, 14 February 2027 at 15:00."),
        ("boardingPass", "Which gate?", "Your gate is B32."),
        ("boardingPass", "When is boarding?", "Boarding is on Tuesday, 2 February 2027 at 07:35."),
        ("boardingPass", "When does it leave?", "It leaves on Tuesday, 2 February 2027 at 08:05."),
        ("medicine", "When does it expire?", "The expiry date is Wednesday, 31 May 2028."),
        ("wifi", "What's the network name?", "The network name is CasaLimone_5G."),
        ("wifi", "What security does it use?", "The network uses WPA or WPA2."),
        ("other", "How much is it?", "The price is £39.90."),
    ],
)
def test_a_field_is_read_out(ask_questions, kind, question, expected):
    assert ask_questions(kind, question) == expected


@pytest.mark.parametrize("kind", KINDS)
def test_every_topic_names_a_field_of_its_kind(kind):
    field_names = {field.alias for field in KINDS[kind].field_model.model_fields.values()}

    assert {topic.field_name for topic in load_topics(kind)} <= field_names


def test_a_reply_names_its_source_field(get_reply):
    assert get_reply("boardingPass", "Which gate?").source_fields == ["gate"]


def test_a_phone_number_is_selected_by_its_label(ask_questions):
    phones = ["+46 8 555 0100", "+46 70 555 0111"]
    details = [{"number": phones[1], "label": "mobile"}]

    answer = ask_questions("businessCard", "Her cell number?", phones=phones, phoneDetails=details)

    assert answer == "The mobile number is +46 70 555 0111."


def test_an_all_day_event_has_no_time(ask_questions):
    answer = ask_questions("poster", "When is it?", allDay=True)

    assert answer == "It starts on Saturday, 13 March 2027."


def test_a_us_locale_puts_the_month_first(ask_questions):
    assert "March 13, 2027" in ask_questions("poster", "When is it?", locale="en-US")


def test_an_empty_field_is_not_guessed(get_reply):
    assert not get_reply("poster", "When does it end?").is_answered


@pytest.mark.parametrize(
    ("kind", "question"),
    [
        ("businessCard", "What's the fax number?"),
        ("poster", "Where is the cloakroom?"),
        ("poster", "Is there parking?"),
        ("boardingPass", "When does the gate close?"),
    ],
)
def test_a_related_field_is_not_given_as_the_answer(ask_questions, kind, question):
    assert ask_questions(kind, question).startswith("I couldn't find that in the photo.")


def test_a_password_question_points_to_the_card(ask_questions):
    assert "on the card" in ask_questions("wifi", "What's the password?")


@pytest.mark.parametrize("question", ["What's the password?", "Summarize it"])
def test_a_password_sent_by_mistake_is_not_repeated(ask_questions, question):
    assert "lago-sole" not in ask_questions("wifi", question, password="lago-sole")


def test_a_value_cannot_add_a_bullet(ask_questions):
    answer = ask_questions("poster", "Where is it?", location="Pier Hall\n- Room 2")

    assert answer == "The location is Pier Hall - Room 2."


SCALARS = st.none() | st.booleans() | st.floats() | st.text() | st.from_regex(r"\A[0-9.,:T -]+\Z")
ITEMS = st.dictionaries(st.sampled_from(["name", "description", "price", "amount"]), SCALARS)
QUESTIONS = st.text(min_size=1) | st.sampled_from(
    ["Summarize it", "15% tip between 3", "What's cheapest?", "Anything vegan?", "Which dates?"]
)


@settings(deadline=None)
@given(data=st.data(), kind=st.sampled_from(list(KINDS)), question=QUESTIONS)
def test_any_field_values_get_an_answer(ask_questions, data, kind, question):
    names = st.sampled_from(
        [field.alias for field in KINDS[kind].field_model.model_fields.values()]
    )
    fields = data.draw(st.dictionaries(names, SCALARS | st.lists(SCALARS | ITEMS, max_size=3)))

    assert ask_questions(kind, question, **fields) != ""


@pytest.mark.parametrize(("booking_type", "expected"), [("stay", "start"), ("journey", "end")])
def test_an_arrival_depends_on_the_type_of_booking(get_reply, booking_type, expected):
    reply = get_reply(
        "booking", "When do I arrive?", bookingType=booking_type, end="2027-02-15T11:00:00"
    )

    assert reply.source_fields == [expected]


def test_the_method_of_payment_is_quoted_instead_of_the_total(get_reply):
    reply = get_reply("receipt", "How did I pay?", recognized_text="AMEX ****1009")

    assert reply.quotes == ["AMEX ****1009"]


def test_a_time_without_a_keyword_is_the_start(get_reply):
    reply = get_reply("poster", "What time should we get there?", end="2027-03-13T22:00:00")

    assert reply.source_fields == ["start"]
