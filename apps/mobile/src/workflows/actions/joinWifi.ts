import { getCardFields } from '@/domain/fields/cardValues';
import { findJoinRestriction, type WifiNetwork } from '@/domain/wifi';
import { i18n } from '@/i18n/i18n';
import type { ActionDefinition } from './actionDefinition';

export const joinWifiAction: ActionDefinition<WifiNetwork> = {
  readInput(capture) {
    const { ssid, password, security = 'WPA', ...fields } = getCardFields(capture);
    const { isHidden = false, isWpa3 = false, isEnterprise = false } = fields;
    if (!ssid) return { missingFieldId: 'ssid' };
    // Each user of an enterprise network has their own password, which a sign does not show.
    if (!password && security !== 'nopass' && !isEnterprise) return { missingFieldId: 'password' };
    return {
      input: {
        ssid,
        password: password ?? '',
        security,
        isHidden,
        isWpa3: isWpa3 && security === 'WPA',
        isEnterprise,
      },
    };
  },

  async writeEntry({ services }, { input }) {
    const result = findJoinRestriction(input) ?? (await services.wifi.joinNetwork(input));
    if (result === 'declined') return { status: 'cancelled' };

    const message = i18n.t(`actions.joinWifi.results.${result}`, { ssid: input.ssid });
    switch (result) {
      case 'joined':
        return { status: 'written', message, targetId: null, effect: 'wifiJoined' };
      case 'saved':
        return { status: 'written', message, targetId: null };
      case 'failed':
      case 'invalidPassword':
        return { status: 'failed', message, revokesCompletion: true };
      case 'unsupported':
      case 'enterprise':
      case 'nonAsciiPassword':
        return { status: 'needsSystemSettings', message, revokesCompletion: true };
    }
  },
};
