import { Linking } from 'react-native';

import { describePlatform } from '@dev/testing/nativeModules';
import { links } from './links';

const ADDRESS = 'Quay St & Pier #4';

describePlatform('ios', () => {
  test('directions open in Maps, with the address as one parameter', async () => {
    await links.openDirections(ADDRESS);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://maps.apple.com/?daddr=Quay%20St%20%26%20Pier%20%234',
    );
  });
});

describePlatform('android', () => {
  test('directions open in a map app, with the address as one parameter', async () => {
    await links.openDirections(ADDRESS);

    expect(Linking.openURL).toHaveBeenCalledWith('geo:0,0?q=Quay%20St%20%26%20Pier%20%234');
  });
});
