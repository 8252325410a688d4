import type { WifiFields, WifiSecurity } from '@/api/generated';

export type WifiNetwork = Omit<WifiFields, 'ssid' | 'password'> & {
  ssid: string;
  /** Empty for an open network. */
  password: string;
};

const WIFI_CODE_PREFIX_PATTERN = /^\s*WIFI:/i;
/** A key, then a value that runs to the next unescaped semicolon. */
const WIFI_CODE_FIELD_PATTERN = /([A-Z0-9]+):((?:\\.|[^\\;])*)/gis;
const NON_ASCII_PATTERN = /[^ -~]/;
const WPA_KEY_PATTERN = /^([ -~]{8,63}|[0-9a-f]{64})$/i;
const WPA3_KEY_PATTERN = /^[ -~]{1,63}$/;
const WEP_KEY_PATTERN = /^([ -~]{5}|[ -~]{13}|[0-9a-f]{10}|[0-9a-f]{26})$/i;

function decodeValue(encodedValue: string): string {
  // Generators quote a value that could be mistaken for hexadecimal.
  return encodedValue.replace(/^"(.*[^\\])"$/s, '$1').replace(/\\(.)/gs, '$1');
}

function getSecurity(authenticationType: string, password: string | null): WifiSecurity {
  if (authenticationType === 'WEP') return 'WEP';
  if (/WPA|SAE|EAP/.test(authenticationType)) return 'WPA';
  return password && authenticationType !== 'NOPASS' ? 'WPA' : 'nopass';
}

/** Parses the payload of a Wi-Fi QR code. Returns null for any other barcode. */
export function parseWifiCode(payload: string): WifiFields | null {
  if (!WIFI_CODE_PREFIX_PATTERN.test(payload)) return null;
  const matches = payload.replace(WIFI_CODE_PREFIX_PATTERN, '').matchAll(WIFI_CODE_FIELD_PATTERN);
  const values = new Map(
    [...matches].map(([, key = '', value = '']) => [key.toUpperCase(), decodeValue(value)]),
  );
  const ssid = values.get('S');
  if (!ssid) return null;

  const authenticationType = values.get('T')?.toUpperCase() ?? '';
  const password = values.get('P') || null;
  const security = getSecurity(authenticationType, password);
  return {
    ssid,
    password: security === 'nopass' ? null : password,
    security,
    isHidden: /^(true|1)$/i.test(values.get('H') ?? ''),
    // R:1 is WPA3's "transition disable" flag.
    isWpa3: /^(SAE|WPA3)/.test(authenticationType) || values.get('R') === '1',
    // E names the EAP method.
    isEnterprise: authenticationType.includes('EAP') || Boolean(values.get('E')),
  };
}

/** Android throws an uncatchable exception for a key of the wrong length or character set. */
function hasValidPassword({ security, password, isWpa3 }: WifiNetwork): boolean {
  if (security === 'nopass') return true;
  if (security === 'WEP') return WEP_KEY_PATTERN.test(password);
  return (isWpa3 ? WPA3_KEY_PATTERN : WPA_KEY_PATTERN).test(password);
}

/**
 * Returns why `network` must not be handed to the system, if there is a reason. The calls that
 * apps may use take one ASCII key. The system's Wi-Fi settings take any key, and a user name.
 */
export function findJoinRestriction(
  network: WifiNetwork,
): 'enterprise' | 'nonAsciiPassword' | 'invalidPassword' | null {
  if (network.isEnterprise) return 'enterprise';
  if (NON_ASCII_PATTERN.test(network.password)) return 'nonAsciiPassword';
  return hasValidPassword(network) ? null : 'invalidPassword';
}
