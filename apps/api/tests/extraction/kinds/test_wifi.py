import pytest


def test_the_sample_sticker_gives_the_wifi_key(client, read_sample):
    reply = client.post("/extract", files={"image": read_sample("router-sticker.jpg")}).json()

    assert reply["kind"] == "wifi"
    assert reply["fields"] == {
        "ssid": "CasaLimone_5G",
        "password": "lago-sole-48",
        "security": "WPA",
        "isHidden": False,
        "isWpa3": False,
        "isEnterprise": False,
    }


def test_the_wifi_key_outranks_the_admin_password_and_the_wps_pin(extract_text):
    reply = extract_text("""
        Admin password: Zk4r8PuA
        WPS PIN: 17740263
        SSID: Attic
        Wi-Fi key: MapleTree4471
    """)

    assert reply["fields"]["password"] == "MapleTree4471"


def test_the_password_under_a_username_is_not_the_wifi_key(extract_text):
    reply = extract_text("Username: root\nPassword: Zk4r8PuA\nSSID: Attic\nPassword: maple-4471")

    assert reply["fields"]["password"] == "maple-4471"


@pytest.mark.parametrize(
    ("text", "expected_ssid"),
    [
        ("Network: Corner Cafe WiFi\nPassword: maple-4471", "Corner Cafe WiFi"),
        ("WIFI PASSWORD\nID: corner\nPW: maple-4471", "corner"),
        ("Wi-Fi\nID : corner / PW : maple-4471", "corner"),
        ("Wi-Fi\nID corner_5G\nPW maple-4471", "corner_5G"),
        ("Wi-Fi\nI D : corner\nP W : maple-4471", "corner"),
        ("Wi-Fi\nID.corner\nPW.maple-4471", "corner"),
        ("WIFI\ncorner / maple-4471", "corner"),
        ("corner_5G\nPW: maple-4471", "corner_5G"),
        ("WiFi: Guest\nPassword: maple-4471", "Guest"),
        ("Free WiFi\nNetwork Guest\nPassword maple-4471", "Guest"),
        ("Free WiFi\nNETWORK\nGuest WiFi\nPASSWORD\nmaple-4471", "Guest WiFi"),
        ("Free WiFi\nNETWORK\nCorner Network\nPASSWORD\nmaple-4471", "Corner Network"),
        ("Free WiFi!\nCorner Guest\npassword\nmaple-4471", "Corner Guest"),
        ("Wireless name     Wireless password\nAttic-5G          maple-4471", "Attic-5G"),
        ("WLAN-Name (SSID):    WLAN-R8T4\nWLAN-Schlüssel:      maple-4471", "WLAN-R8T4"),
        ("Free WiFi\nPlease connect to Corner-Guest\nThe password is “maple-4471”", "Corner-Guest"),
        ("와이파이\n아이디 corner\n비밀번호 maple-4471", "corner"),
        ("WiFi名称corner\n密码maple-4471", "corner"),
        ("# FREE\n# Wi-Fi\nCorner_Wifi\nmaple-4471", "Corner_Wifi"),
    ],
)
def test_a_sign_is_read(extract_text, text, expected_ssid):
    fields = extract_text(text)["fields"]

    assert (fields.get("ssid"), fields.get("password")) == (expected_ssid, "maple-4471")


def test_values_without_labels_are_uncertain(extract_text):
    assert extract_text("Wi-Fi\ncorner\nmaple-4471")["uncertainFields"] == ["ssid", "password"]


def test_a_key_printed_in_groups_is_joined(extract_text):
    reply = extract_text("SSID: Attic\nWPA key: 7F3A C92E 41D6 B8")

    assert reply["fields"]["password"] == "7F3AC92E41D6B8"


def test_a_key_with_look_alike_characters_is_uncertain(extract_text):
    assert extract_text("SSID: Attic\nWPA key: x7O4kI9w")["uncertainFields"] == ["password"]


@pytest.mark.parametrize(
    ("text", "expected_security"),
    [("No password needed", "nopass"), ("WEP key: 1A2B3C4D5E", "WEP")],
)
def test_the_printed_security_is_read(extract_text, text, expected_security):
    assert extract_text(f"SSID: Attic\n{text}")["fields"]["security"] == expected_security


@pytest.mark.parametrize(
    "text",
    [
        "Network → Attic\nPassword → maple4471",
        "network... Attic\npassword... maple4471",
        "Wifi - Attic\nPassword - maple4471 (all lower case)",
        "Network: Attic\nPassword: maple4471 :)",
        "Network: Attic\nWiFi password:\n(case sensitive)\nmaple4471",
        'Connect to "Attic" and enter\nthe password "maple4471" to get online',
        "For WiFi, select Attic.\nThe password is maple4471.",
        "【SSID】Attic\n【パスワード】maple4471",
        "W I F I\nAttic\nP A S S W O R D\nmaple4471",
    ],
)
def test_credentials_exclude_the_wording_around_them(extract_text, text):
    fields = extract_text(text)["fields"]

    assert (fields["ssid"], fields["password"]) == ("Attic", "maple4471")


@pytest.mark.parametrize(
    ("ssid_label", "password_label"),
    [
        ("Nombre de la red", "Contraseña"),
        ("Réseau", "Mot de passe"),
        ("Rede", "Senha"),
        ("Nätverk", "Lösenord"),
        ("Netværk", "Adgangskode"),
        ("Nettverk", "Passord"),
        ("Verkko", "Salasana"),
        ("Nazwa sieci", "Hasło"),
        ("Síť", "Heslo"),
        ("Ağ adı", "Şifre"),
        ("Hálózat", "Jelszó"),
        ("Tên wifi", "Mật khẩu"),
        ("Nama", "Kata sandi"),
        ("Имя сети", "Пароль"),
        ("Мережа", "Пароль"),
        ("Δίκτυο", "Κωδικός"),
        ("ชื่อ", "รหัสผ่าน"),
        ("ネットワーク名", "暗号化キー"),
        ("Network / Rhwydwaith", "Password / Cyfrinair"),
        ("Netvvork", "Passw0rd"),
        ("WiFi", "Code"),
    ],
)
def test_labels_are_read_in_any_language(extract_text, ssid_label, password_label):
    reply = extract_text(f"Wi-Fi\n{ssid_label}: Attic\n{password_label}: maple4471", "wifi")

    assert (reply["fields"]["ssid"], reply["fields"]["password"]) == ("Attic", "maple4471")
    assert reply["uncertainFields"] == []


@pytest.mark.parametrize(
    "text",
    [
        "# WiFi\nAttic\nNETWORK\nmaple4471\nPASSWORD",
        "# Welcome\nConnect to our WiFi\nNETWORK\nAttic\nPASSWORD\nmaple4471\nEnjoy your stay",
        "WiFi\nNetwork    :    Attic\nPassword   :    maple4471",
        "WiFi\nRed\nNetwork\nAttic\nContraseña\nPassword\nmaple4471",
        "Free WiFi for our customers\nAttic\nmaple4471\nThank you!\nwww.attic.example",
        "WiFi details\nIC:Attic\nPW:maple4471",
        "Free WiFi\nUsername: Attic\nPassword: maple4471",
        "WiFi :- Attic\nPassword :- maple4471",
        "WiFi Attic\nPassword maple4471\nDoor code: 20481024",
        "와이파이 Attic\n비밀번호는 maple4471 입니다\n화장실 비밀번호 2048",
        "SSIDはAttic\nパスワードはmaple4471です",
        "WiFi: Attic, password: maple4471",
        "WIFI ID/PW\nAttic / maple4471",
        "WiFi name and password:\nAttic\nmaple4471",
        "Network: Attic (5GHz)\nPassword: maple4471",
    ],
)
def test_a_sign_is_read_in_any_layout(extract_text, text):
    fields = extract_text(text, "wifi")["fields"]

    assert (fields["ssid"], fields["password"]) == ("Attic", "maple4471")


@pytest.mark.parametrize(
    "password", ["warm milk 2031", "DARK BEAN 1984", "tea for two", "open sesame"]
)
def test_a_passphrase_keeps_its_spaces(extract_text, password):
    reply = extract_text(f"Network: Attic\nPassword: {password}", "wifi")

    assert reply["fields"]["password"] == password
    assert password.replace(" ", "") in reply["alternatives"]["password"]


def test_a_look_alike_character_is_offered_in_its_other_reading(extract_text):
    reply = extract_text("SSID: Attic\nPassword: maple2O31", "wifi")

    assert reply["alternatives"]["password"] == ["maple2031"]


def test_a_sign_without_credentials_gives_none(extract_text):
    text = "Welcome to our guest network\nScan the code with your phone\nPassword at the bar"

    fields = extract_text(text, "wifi")["fields"]

    assert (fields["ssid"], fields["password"]) == (None, None)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Network: Campus\nUsername: visitor7\nPassword: maple4471", True),
        ("Network: Campus\nSecurity: WPA2-Enterprise", True),
        ("Free WiFi\nUsername: Attic\nPassword: maple4471", False),
        ("SSID: Attic\nUsername: admin\nPassword: maple4471", False),
    ],
)
def test_a_network_that_needs_a_username_is_an_enterprise_one(extract_text, text, expected):
    assert extract_text(text, "wifi")["fields"]["isEnterprise"] is expected


def test_a_value_may_resemble_its_label(extract_text):
    fields = extract_text("Network\nMyNetwork\nPassword\nMyPassword", "wifi")["fields"]

    assert (fields["ssid"], fields["password"]) == ("MyNetwork", "MyPassword")


def test_a_password_that_is_too_short_for_wpa_is_uncertain(extract_text):
    assert extract_text("Password\nmaple", "wifi")["uncertainFields"] == ["password"]


def test_a_value_with_an_unknown_label_is_not_the_network_name(extract_text):
    assert extract_text("Password: maple4471\nManager: Ada", "wifi")["fields"]["ssid"] is None


def test_the_other_spellings_of_a_network_name_do_not_make_it_uncertain(extract_text):
    reply = extract_text("Network: Corner Cafe\nPassword: maple-4471", "wifi")

    assert reply["alternatives"]["ssid"] == ["Corner_Cafe", "CornerCafe"]
    assert "ssid" not in reply["uncertainFields"]
