import { startCard } from '@dev/testing/card';

test.each([
  ['joined', 'wifiJoined'],
  ['saved', undefined],
])('the result %s is stored with the effect %s', async (wifiJoinResult, expected) => {
  const { pressAction, readCard, device } = await startCard('wifi');
  device.setState({ wifiJoinResult });

  await pressAction('joinWifi');

  expect((await readCard()).completedActions.joinWifi.effect).toBe(expected);
});

test('a failed rejoin leaves the action not done', async () => {
  const { pressAction, readCard, device } = await startCard('wifi');
  await pressAction('joinWifi');
  device.setState({ wifiJoinResult: 'failed' });

  await pressAction('joinWifi');

  expect((await readCard()).completedActions).toEqual({});
});

test('a password beside the choice of no password stops the action at the password', async () => {
  const { pressAction, editText } = await startCard('wifi');
  await editText('security', 'nopass');

  expect(await pressAction('joinWifi')).toEqual({
    status: 'needsValue',
    path: { fieldId: 'password' },
  });
});

test('a failed join asks the user to check the password', async () => {
  const { pressAction, device } = await startCard('wifi');
  device.setState({ wifiJoinResult: 'failed' });

  expect(await pressAction('joinWifi')).toMatchObject({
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
