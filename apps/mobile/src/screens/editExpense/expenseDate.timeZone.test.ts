import { fireEvent, screen } from '@testing-library/react-native';

import { storeExpenses } from '@dev/testing/expenses';
import { renderApp } from '@dev/testing/renderApp';

test('an expense dated 2026-11-01 stays on that day and in November after two saves', async () => {
  const { openTab, pressButton } = await renderApp({
    device: { fixedTime: '2026-11-30T23:30:00' },
    prepareFakes: (fakes) => storeExpenses(fakes, [{ date: '2026-11-01' }]),
  });
  await openTab('Expenses');

  for (let saveCount = 0; saveCount < 2; saveCount += 1) {
    await pressButton(/Caffè Lumina/);
    await pressButton(/^Date/);
    const datePicker = screen.getByLabelText('Date');
    fireEvent.changeText(datePicker, datePicker.props.value);
    await pressButton('Save');
  }

  expect(screen.getByText('Sun 1 Nov · No receipt')).toBeOnTheScreen();
  expect(screen.getByLabelText('This month: 23.40 EUR')).toBeOnTheScreen();
});
