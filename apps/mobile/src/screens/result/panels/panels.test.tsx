import { screen } from '@testing-library/react-native';

import { renderCard } from '@dev/testing/renderApp';

describe('a bill', () => {
  test.each([
    ['2027-01-21', 'Due in 12 days'],
    ['2027-01-09', 'Due today'],
    ['2027-01-06', '3 days overdue'],
  ])('that is due on %s says "%s"', async (dueDate, expectedText) => {
    await renderCard('bill', { fields: { dueDate } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('copies each payment detail', async () => {
    const { pressButton, device } = await renderCard('bill', { fields: { total: '1184.60' } });

    const copiedTexts = [];
    for (const field of ['payee', 'amount due', 'due date', 'reference', 'account']) {
      await pressButton(`Copy ${field}`);
      copiedTexts.push(device.getState().clipboardText);
    }

    expect(copiedTexts).toEqual([
      'Thornbury Water',
      '1184.60',
      'Thu 21 Jan 2027',
      'TW88412207',
      '5577 9911',
    ]);
  });

  test('flags a typed IBAN with a wrong checksum', async () => {
    const { pressButton, typeText } = await renderCard('bill');
    await pressButton(/^Account/);
    await typeText('Account', 'NO9386011117948');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: /^Account/ })).toHaveTextContent(
      /isn't a valid IBAN/,
    );
  });
});

describe('a boarding pass', () => {
  test('shows a gate that is edited in its panel, and in no row', async () => {
    const { pressButton, typeText } = await renderCard('boardingPass');
    await pressButton('Gate B12');
    await typeText('Gate', 'c4');

    await pressButton('Done');

    expect(screen.getAllByText('C4')).toHaveLength(1);
  });

  test('warns of a missing time zone', async () => {
    await renderCard('boardingPass', { fields: { timeZone: null } });

    expect(screen.getByText(/Time zone unknown/)).toBeOnTheScreen();
  });

  test('opens its photo for the gate', async () => {
    const { pressButton } = await renderCard('boardingPass');

    await pressButton('Show at the gate');

    expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  });
});
