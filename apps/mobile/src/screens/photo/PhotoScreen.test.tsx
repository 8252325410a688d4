import { screen } from '@testing-library/react-native';

import { renderCard } from '@dev/testing/renderApp';

test('the photo screen has no full-screen swipe back, which a pan would trigger', async () => {
  const { pressButton } = await renderCard('businessCard');

  await pressButton('Open photo');

  const topScreen = screen.UNSAFE_root.findAll(
    ({ props }) => 'screenId' in props && 'headerConfig' in props,
  ).at(-1);
  expect(topScreen.props.fullScreenSwipeEnabled).toBe(false);
});
