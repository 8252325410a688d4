import type { FieldId } from './descriptors';

const ADDRESS_LABELS =
  'address|addr|add|a|office|adresse|anschrift|dirección|indirizzo|morada|endereço|adres|адрес|住所|地址|주소';

/** The words that a photo prints before a field's value, as alternatives of a regular expression. */
export const PRINTED_LABELS: Partial<Record<FieldId, string>> = {
  account: 'iban|account number|account no|account|kontonummer|konto|compte|cuenta|conto',
  address: ADDRESS_LABELS,
  bookingReference:
    'booking reference|booking ref|booking code|booking|confirmation|reference|ref|record locator|pnr',
  company: 'company|firma|société|empresa|azienda|会社名|公司',
  destination: 'to|destination|nach|destino',
  flightNumber: 'flight no|flight|flt|flug|vol|vuelo|volo|voo',
  gate: 'gate|porte|puerta|porta|uscita',
  instructions: 'directions|dosage|dosierung|posologie|posología|posologia|用法',
  jobTitle: 'job title|title|position|fonction|cargo',
  location: `location|venue|where|place|ort|wo|lieu|lugar|luogo|dove|local|会場|場所|地点|장소|${ADDRESS_LABELS}`,
  merchant: 'merchant|store|shop|seller|店名',
  name: 'name|contact|nom|nombre|nome|naam|имя|氏名|姓名|이름',
  notes: 'notes|note',
  origin: 'from|origin|von|origen',
  passenger: 'passenger name|passenger|name|passagier|passager|pasajero|passeggero',
  password:
    '(?:wi-?fi |wireless |wlan-|network |wpa2? )?(?:password|passphrase|key|passwort|schlüssel)|pass|pwd|pw|kennwort|mot de passe|clé|contraseña|clave|senha|пароль|パスワード|密码|비밀번호',
  paymentReference:
    'payment reference|reference|ref|invoice number|invoice no|verwendungszweck|referenz|référence|referencia|causale',
  seat: 'seat no|seat|sitzplatz|sitz|siège|asiento|posto|lugar',
  ssid: '(?:wi-?fi |wireless )?(?:ssid|network name|network|name)|netzwerkname|nom du réseau|nombre de red|nome rete',
  strength: 'strength',
  title: 'title|subject|event|what|titel|betreff|titre|objet|título|asunto|oggetto|件名',
};
