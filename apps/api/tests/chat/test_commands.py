import pytest

from inkhop_api.chat.schemas import ChatAction
from tests.chat.conftest import LOCAL_TIME


@pytest.mark.parametrize(
    ("kind", "question", "expected"),
    [
        ("poster", "Add this to my calendar", ChatAction(type="createEvent")),
        ("receipt", "Log this as an expense", ChatAction(type="logExpense")),
        ("businessCard", "Save to my contacts", ChatAction(type="addContact")),
        ("businessCard", "Call them", ChatAction(type="call", recipient="+46 8 555 0100")),
        ("businessCard", "Email Mara", ChatAction(type="email", recipient="mara@fjord.example")),
        (
            "schedule",
            "Put the concert in my calendar",
            ChatAction(type="createEvent", title="Concert", start="2027-03-18T18:00"),
        ),
    ],
)
def test_a_requested_action_is_offered(get_reply, kind, question, expected):
    reply = get_reply(kind, question)

    assert reply.action == expected
    assert reply.answer.startswith("Tap below to")


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Remind me tomorrow", (None, "2027-01-10T00:00", True)),
        ("Remind me in 2 hours", (None, "2027-01-09T14:00", False)),
        ("Remind me at 9am", (None, "2027-01-10T09:00", False)),
        ("Remind me on 1 March", (None, "2027-03-01T00:00", True)),
        ("Remind me an hour before it starts", (None, "2027-03-13T18:30", False)),
        ("Remind me to iron a shirt the day before", ("Iron a shirt", "2027-03-12T19:30", False)),
        ("Remind me to buy tickets on Monday at 6pm", ("Buy tickets", "2027-01-11T18:00", False)),
    ],
)
def test_a_reminder_has_the_requested_time(get_reply, question, expected):
    action = get_reply("poster", question, local_time=LOCAL_TIME).action

    assert (action.title, action.start, action.all_day) == expected


@pytest.mark.parametrize("question", ["Call them", "Add it to my calendar", "Remind me at Easter"])
def test_an_action_without_its_value_is_not_offered(get_reply, question):
    reply = get_reply("menu", question, local_time=LOCAL_TIME)

    assert (reply.is_answered, reply.action) == (False, None)


@pytest.mark.parametrize(
    "question",
    ["Remind me at 8 every morning", "Remind me daily at 8am", "Remind me every Friday at 6pm"],
)
def test_a_repeating_reminder_is_not_offered_as_a_single_one(get_reply, question):
    assert get_reply("medicine", question, local_time=LOCAL_TIME).action is None


@pytest.mark.parametrize("question", ["Add this to my calendar", "Put the due date in my calendar"])
def test_the_due_date_of_a_bill_is_offered_as_an_event(get_reply, question):
    assert get_reply("bill", question, local_time=LOCAL_TIME).action == ChatAction(
        type="createEvent",
        title="Due date: Alder Valley Water",
        start="2027-01-26T00:00",
        all_day=True,
    )


def test_a_date_that_has_passed_is_not_offered_as_an_event(get_reply):
    assert (
        get_reply("bill", "Add this to my calendar", local_time="2027-02-01T12:00").action is None
    )


def test_an_event_has_the_requested_time(get_reply):
    question = "Meet her on Tuesday at 10am, add it to my calendar"

    reply = get_reply("businessCard", question, local_time=LOCAL_TIME)

    assert reply.action == ChatAction(type="createEvent", start="2027-01-12T10:00")


def test_the_number_on_a_medicine_label_is_offered_for_a_call(get_reply):
    text = "Alder Pharmacy\n(415) 555-0142\nIbuprofen 200 mg"

    reply = get_reply("medicine", "Call the pharmacy", recognized_text=text)

    assert reply.action == ChatAction(type="call", recipient="(415) 555-0142")


def test_a_reminder_about_the_check_out_is_not_offered_for_the_check_in(get_reply):
    reply = get_reply(
        "booking", "Remind me about check-out", bookingType="stay", end="2027-02-16T11:00:00"
    )

    assert reply.action is None


def test_a_number_with_a_slash_is_offered_for_a_call(get_reply):
    reply = get_reply("menu", "Call them", recognized_text="Tel.: 0221/55 50 14 20")

    assert reply.action == ChatAction(type="call", recipient="0221/55 50 14 20")


def test_a_quoted_date_suggests_an_event(get_reply):
    body = "The pool reopens on 6 March."

    reply = get_reply("document", "When does the pool reopen?", body=body, local_time=LOCAL_TIME)

    assert reply.action == ChatAction(
        type="createEvent",
        title="The pool reopens on 6 March",
        start="2027-03-06T00:00",
        all_day=True,
    )


def test_a_declined_question_suggests_the_printed_contact(get_reply):
    reply = get_reply("poster", "Can I bring my dog?", recognized_text="hello@pier.example")

    assert reply.action == ChatAction(type="email", recipient="hello@pier.example")


@pytest.mark.parametrize("question", ["And calls?", "Calls?"])
def test_a_question_about_a_line_of_a_bill_is_no_command(ask_questions, question):
    text = "Calls £6.80\nTotal £92.40\nTel 01632 960221"

    assert "“Calls £6.80”" in ask_questions("bill", question, recognized_text=text)
