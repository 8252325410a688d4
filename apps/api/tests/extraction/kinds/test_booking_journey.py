import pytest

TIMETABLE = """
    ## Online-Ticket
    Gültigkeit: 14.02.2027 00:00 Uhr bis 17.02.2027 10:00 Uhr
    Sparpreis (Hin- und Rückfahrt)
    Hinfahrt:     Kassel+City     Passau+City
    Gesamtpreis 59,80 €. Gebucht am 02.01.2027 um 12:34 Uhr.
    Die Fahrkarte gilt nur zusammen mit einem amtlichen Lichtbildausweis.    Frau Ida Brenner
    Eine Stornierung ist bis zum 13.02.2027 gegen eine Gebühr möglich.       Auftragsnummer: QX7T2M

    Ihre Reiseverbindung und Reservierung Hinfahrt am 14.02.2027
    Halt                   Datum     Zeit        Gleis    Produkte    Reservierung
    Kassel-Wilhelmshöhe    14.02.    ab 08:23    2        ICE 581     1 Sitzplatz, Wg. 5, Pl. 45
    Würzburg Hbf           14.02.    an 09:28    4
    Würzburg Hbf           14.02.    ab 09:35    5        ICE 23
    Passau Hbf             14.02.    an 12:25    5
    Ihre Reiseverbindung und Reservierung Rückfahrt am 16.02.2027
    Passau Hbf             16.02.    ab 13:31    4        ICE 26
    Kassel-Wilhelmshöhe    16.02.    an 17:34    3
"""
INTERNATIONAL_FORM = """
    FAHRSCHEIN + RESERVIERUNG                                      01 ERWACHSENER
    DATUM    ZEIT     VON              ->  NACH            DATUM    ZEIT     KLASSE
    05.03    07.28    VILLACH HBF      ->  UDINE           05.03    09.16    2
    ZUG 131 WAGEN 262 PLATZ 74
    PREIS    EUR 19,90
"""
TIMELINE = """
    ## Votre e-billet
    Dossier voyage : RTKWPL
    Nom : MOREAU
    ## Samedi 20 février 2027
    07h52     Paris Gare de Lyon
    1h36      TGV INOUI 6703 - Voiture 6 Place 41
    09h28     Beaune
    Prix : 45,00 €
    Émis le 04/01/2027 à 18h12
"""
LABELLED_ROWS = """
    Localizador: 8HT4KD       Num. Billete: 7104400281153
    Salida      MADRID P. ATOCHA     22/01/2027     16:05
    Llegada     CÓRDOBA              22/01/2027     17:52
    Coche       5          Plaza: 07A
    Total: 45,30 €
    Cierre del acceso al tren 2 minutos antes de la salida
"""
NIGHT_TRAIN = """
    Электронный билет
    Поезд 016    Вагон 07    Место 021
    Отправление                 Прибытие
    ## 23:40              07:05
    28.01.2027                  29.01.2027
    Тверь                       Петрозаводск
    Дата оформления 05.01.2027 10:15
    Стоимость 3 410,50 руб.
"""
BUS_TICKET = """
    ## Your ticket
    Booking number: 301 884 5672
    Friday, 5 Feb 2027
    ## Ghent → Lille Europe
    22:45 - 00:10
    Bus 814    Seat 6C
    Passenger: Tom Avery
"""
SAVER_TICKET = """
    Sparbillett für den Zug
    Gültig: 14.02.2027 09:02 - 14.02.2027 10:28
    Zürich HB → Thun
    via Olten - Bern
    Nur gültig für IC 8, Abfahrt 09:02
"""
PART_OF_A_LINE = """
    Bus ticket
    Date            Stop         Time     Line
    Fri 05/02/27    Jihlava      09:10    Prague → Vienna
                    Mikulov      11:05
"""
SUMMARY_AND_TIMETABLE = """
    JÍZDENKA
    06/02   17:50   Plzeň hl.n.     Cheb     07/02   24:00
    Datum vystavení: 4.1.2027 21:28
    Jízdní řád a rezervace
    Plzeň hl.n.                              06.02. 17:50
    Cheb                                     06.02. 19:06
"""
POLISH_TICKET = """
    BILET INTERNETOWY
    Od/From              Do/To
    Toruń Główny         Sopot
    Odjazd               Przyjazd
    19.01.2027 06:41     19.01.2027 09:22
    Pociąg 5310    Wagon 14    Miejsce 56
    Data zakupu: 08.01.2027 20:03
"""


@pytest.mark.parametrize(
    ("text", "expected_times"),
    [
        (TIMETABLE, ("2027-02-14T08:23:00", "2027-02-14T12:25:00")),
        (INTERNATIONAL_FORM, ("2027-03-05T07:28:00", "2027-03-05T09:16:00")),
        (TIMELINE, ("2027-02-20T07:52:00", "2027-02-20T09:28:00")),
        (LABELLED_ROWS, ("2027-01-22T16:05:00", "2027-01-22T17:52:00")),
        (NIGHT_TRAIN, ("2027-01-28T23:40:00", "2027-01-29T07:05:00")),
        (BUS_TICKET, ("2027-02-05T22:45:00", "2027-02-06T00:10:00")),
        (SAVER_TICKET, ("2027-02-14T09:02:00", "2027-02-14T10:28:00")),
        (SUMMARY_AND_TIMETABLE, ("2027-02-06T17:50:00", "2027-02-06T19:06:00")),
        (POLISH_TICKET, ("2027-01-19T06:41:00", "2027-01-19T09:22:00")),
    ],
)
def test_a_journey_lasts_from_the_departure_to_the_final_arrival(
    extract_text, text, expected_times
):
    fields = extract_text(text, "booking")["fields"]

    assert (fields["start"], fields["end"]) == expected_times


@pytest.mark.parametrize(
    ("text", "expected_route"),
    [
        (TIMETABLE, ("Kassel-Wilhelmshöhe", "Passau Hbf")),
        (INTERNATIONAL_FORM, ("Villach HBF", "Udine")),
        (TIMELINE, ("Paris Gare de Lyon", "Beaune")),
        (LABELLED_ROWS, ("Madrid P. Atocha", "Córdoba")),
        (NIGHT_TRAIN, ("Тверь", "Петрозаводск")),
        (BUS_TICKET, ("Ghent", "Lille Europe")),
        (SAVER_TICKET, ("Zürich HB", "Thun")),
        (PART_OF_A_LINE, ("Jihlava", "Mikulov")),
        (POLISH_TICKET, ("Toruń Główny", "Sopot")),
    ],
)
def test_the_location_of_a_journey_is_its_first_station(extract_text, text, expected_route):
    fields = extract_text(text, "booking")["fields"]

    assert (fields["location"], fields["destination"]) == expected_route


def test_a_rail_ticket_gives_every_field(extract_text):
    assert extract_text(TIMETABLE)["fields"] == {
        "title": "Kassel-Wilhelmshöhe → Passau Hbf",
        "start": "2027-02-14T08:23:00",
        "end": "2027-02-14T12:25:00",
        "allDay": False,
        "timeZone": None,
        "location": "Kassel-Wilhelmshöhe",
        "notes": "ICE 581, Gleis 2",
        "bookingType": "journey",
        "destination": "Passau Hbf",
        "destinationTimeZone": None,
        "bookingReference": "QX7T2M",
        "seat": "Wg 5, Pl 45",
        "total": "59.80",
        "currency": "EUR",
        "category": "travel",
    }


def test_an_open_ticket_is_an_all_day_event_on_its_first_valid_day(extract_text):
    text = """
        Off-Peak Return rail ticket
        From: Bath Spa
        To: Exeter St Davids
        Valid from 18 Jan 2027
        Valid until 17 Feb 2027
        Printed 14:05 on 8 Jan 2027
    """

    fields = extract_text(text, "booking")["fields"]

    assert (fields["start"], fields["end"], fields["allDay"]) == ("2027-01-18T00:00:00", None, True)


def test_a_flight_confirmation_has_the_time_zones_of_its_airports(extract_text):
    text = """
        ## Your booking is confirmed
        Booking reference: H4TR9W
        Flight ZZ 118       Tue 19 Jan 2027
        Departs             Arrives
        Dublin (DUB)        Boston (BOS)
        11:30               13:45
        Total paid €412.80
    """

    fields = extract_text(text)["fields"]

    assert [fields[name] for name in ("title", "end", "timeZone", "destinationTimeZone")] == [
        "ZZ118 Dublin → Boston",
        "2027-01-19T13:45:00",
        "Europe/Dublin",
        "America/New_York",
    ]


def test_a_connecting_flight_ends_at_the_airport_in_its_title(extract_text):
    text = """
        Flight ZZ 118    19 Jan 2027
        Departs 08:00    Dublin (DUB)
        Arrives 10:40    Amsterdam (AMS)
        Flight ZZ 565    19 Jan 2027
        Departs 12:45    Amsterdam (AMS)
        Arrives 22:50    Nairobi (NBO)
    """

    fields = extract_text(text, "booking")["fields"]

    assert (fields["destination"], fields["end"]) == ("Amsterdam", "2027-01-19T10:40:00")


@pytest.mark.parametrize(
    "text", [INTERNATIONAL_FORM, TIMELINE, LABELLED_ROWS, NIGHT_TRAIN, BUS_TICKET, POLISH_TICKET]
)
def test_a_rail_or_bus_ticket_is_a_booking(extract_text, text):
    assert extract_text(text)["kind"] == "booking"


def test_an_abbreviated_stop_is_uncertain(extract_text):
    reply = extract_text("Bus ticket\nFrom: Sev-P.Arm\nTo: Granada\n14/05/2027 10:00", "booking")

    assert "location" in reply["uncertainFields"]


@pytest.mark.parametrize("row", ["via Olten Bahnhof", "Anna Miller"])
def test_a_stop_on_the_way_or_a_passenger_is_not_the_origin(extract_text, row):
    text = f"Train ticket\n14 Feb 2027\n09:02    {row}\n    Aarau\n\n\n\n10:28    Thun"

    assert extract_text(text, "booking")["fields"]["location"] == "Aarau"


def test_a_city_in_the_small_print_is_not_the_destination(extract_text):
    text = "Train ticket\n14 Feb 2027 09:02\nFrom: Aarau\n\n\n\nThis fare is not valid to Hamburg"

    assert extract_text(text, "booking")["fields"]["destination"] is None
