import { getCardFields } from '@/domain/fields/cardValues';
import { hasValidPassword, type WifiNetwork } from '@/domain/wifi';
import { i18n } from '@/i18n/i18n';
import type { ActionDefinition } from './actionDefinition';

export const joinWifiAction: ActionDefinition<WifiNetwork> = {
  validatedFieldIds: ['ssid'],

  readInput(capture) {
    const fields = getCardFields(capture);
    const { ssid, security = 'WPA', isHidden = false, isWpa3 = false } = fields;
    const password = security === 'nopass' ? '' : fields.password;
    if (!ssid) return { missingFieldId: 'ssid' };
    if (typeof password !== 'string') return { missingFieldId: 'password' };
    return { input: { ssid, password, security, isHidden, isWpa3: isWpa3 && security === 'WPA' } };
  },

  async writeEntry({ services }, { input }) {
    const result = hasValidPassword(input) ? await services.wifi.joinNetwork(input) : 'failed';
    switch (result) {
      case 'joined':
      case 'saved': {
        const message = i18n.t(`actions.joinWifi.${result}`, { ssid: input.ssid });
        return { status: 'written', message, targetId: null };
      }
      case 'declined':
        return { status: 'cancelled' };
      case 'unsupported':
        return { status: 'needsSystemSettings' };
      case 'failed':
        return { status: 'failed', message: i18n.t('actions.joinWifi.wrongPassword') };
    }
  },
};
