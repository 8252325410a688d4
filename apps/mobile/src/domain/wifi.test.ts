import { parseWifiCode } from './wifi';

test.each([
  [String.raw`WIFI:T:WPA;S:Loft\;2;P:ab\/cd\:efg\\;;`, { ssid: 'Loft;2', password: 'ab/cd:efg\\' }],
  [
    'WIFI:T:WPA;P:maple-4471;S:Attic;H:0',
    { ssid: 'Attic', password: 'maple-4471', isHidden: false },
  ],
  ['WIFI:S:Den;T:SAE;P:maple-4471;;', { security: 'WPA', isWpa3: true }],
  ['WIFI:S:Den;T:WPA;R:1;P:maple-4471;;', { security: 'WPA', isWpa3: true }],
  ['WIFI:S:Shed;T:WPA;P:maple-4471;H:true;', { isHidden: true }],
  ['WIFI:T:WPA;S:"CAFE01";P:"20481024";;', { ssid: 'CAFE01', password: '20481024' }],
  ['WIFI:T:nopass;S:Lobby;P:;;', { security: 'nopass', password: null }],
  ['wifi:s:Porch;p:a:b:c:d:e;;', { security: 'WPA', password: 'a:b:c:d:e' }],
  ['WIFI:T:WEP;S:Barn;P:abcde;;', { security: 'WEP' }],
  ['WIFI:T:WPA2-EAP;S:Campus;I:nia;P:maple-4471;;', { isEnterprise: true }],
  ['WIFI:T:WPA;S:Campus;E:PEAP;;', { isEnterprise: true }],
  ['WIFI:T:WPA;S:Attic;E:;P:maple-4471;;', { isEnterprise: false }],
])('the code %s gives %j', (payload, expected) => {
  expect(parseWifiCode(payload)).toMatchObject(expected);
});

test.each(['https://example.com', 'WIFI:T:WPA;P:maple-4471;;'])(
  '%s is not a Wi-Fi code',
  (payload) => {
    expect(parseWifiCode(payload)).toBeNull();
  },
);
