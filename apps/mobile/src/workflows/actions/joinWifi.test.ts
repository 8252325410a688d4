import { startCard } from '@dev/testing/card';

test('isHidden and isWpa3 reach the join call', async () => {
  const { pressAction, device } = await startCard('wifi', { isHidden: true, isWpa3: true });

  await pressAction('joinWifi');

  expect(device.getState().joinedNetwork).toEqual({
    ssid: 'CasaLimone_5G',
    password: 'lago-sole-48',
    security: 'WPA',
    isHidden: true,
    isWpa3: true,
  });
});

test('a failed join asks the user to check the password', async () => {
  const { pressAction, device } = await startCard('wifi');
  device.setState({ wifiJoinResult: 'failed' });

  expect(await pressAction('joinWifi')).toEqual({
    status: 'failed',
    message: "Couldn't join — check the password.",
  });
});

test('a WPA password of under 8 characters does not reach the system', async () => {
  const { pressAction, device } = await startCard('wifi', { password: 'short' });

  expect((await pressAction('joinWifi')).status).toBe('failed');
  expect(device.getState().joinedNetwork).toBeNull();
});

test('an SSID of 33 bytes stops the action at that field', async () => {
  const { pressAction, editText } = await startCard('wifi');
  await editText('ssid', '網'.repeat(11));

  expect(await pressAction('joinWifi')).toEqual({
    status: 'needsValue',
    path: { fieldId: 'ssid' },
  });
});

test("declining the system's confirmation leaves the action not done", async () => {
  const { pressAction, readCard, device } = await startCard('wifi');
  device.setState({ wifiJoinResult: 'declined' });

  await pressAction('joinWifi');

  expect((await readCard()).completedActions).toEqual({});
});

test('after its password is cleared, a joined network is not joined with the old one', async () => {
  const { pressAction, editText } = await startCard('wifi');
  await pressAction('joinWifi');
  await editText('password', '');

  expect(await pressAction('joinWifi')).toEqual({
    status: 'needsValue',
    path: { fieldId: 'password' },
  });
});
