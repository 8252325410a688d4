import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';

import { describePlatform } from '@dev/testing/nativeModules';
import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const NATIVE_VALUE = { value: new Date('2027-03-14T19:30:00Z'), timeZoneName: 'UTC' };
const TIME_SKIPPED_IN_LOS_ANGELES = '2027-03-14T02:30:00';

function renderPicker(Picker, mode) {
  const onChange = jest.fn();
  render(<Picker label="Starts" mode={mode} value="2027-03-14T19:30:00" onChange={onChange} />);
  return { onChange };
}

describePlatform('ios', () => {
  test.each([
    ['date', 'date'],
    ['dateTime', 'datetime'],
  ])('%s mode shows the value in an inline %s spinner', (mode, expectedMode) => {
    renderPicker(IosDatePicker, mode);

    const [pickerProps] = DateTimePicker.mock.lastCall;
    expect(pickerProps).toMatchObject({
      ...NATIVE_VALUE,
      mode: expectedMode,
      display: 'spinner',
      accessibilityLabel: 'Starts',
    });
  });

  test("a picked time is not shifted by the phone's zone", () => {
    const { onChange } = renderPicker(IosDatePicker, 'dateTime');

    const [{ onValueChange }] = DateTimePicker.mock.lastCall;
    onValueChange({}, new Date(`${TIME_SKIPPED_IN_LOS_ANGELES}Z`));

    expect(onChange).toHaveBeenCalledWith(TIME_SKIPPED_IN_LOS_ANGELES);
  });
});

describePlatform('android', () => {
  test.each([
    ['Starts, Sun 14 Mar 2027', 'date'],
    ['Starts, 19:30', 'time'],
  ])('the button "%s" opens the %s dialog', async (name, expectedMode) => {
    renderPicker(AndroidDatePicker, 'dateTime');

    await userEvent.press(screen.getByRole('button', { name }));

    expect(DateTimePickerAndroid.open).toHaveBeenLastCalledWith({
      ...NATIVE_VALUE,
      mode: expectedMode,
      onValueChange: expect.any(Function),
    });
  });

  test('date mode has no time button', () => {
    renderPicker(AndroidDatePicker, 'date');

    expect(screen.getByRole('button')).toHaveTextContent('Sun 14 Mar 2027');
  });

  test("a picked time is not shifted by the phone's zone", async () => {
    const { onChange } = renderPicker(AndroidDatePicker, 'dateTime');
    await userEvent.press(screen.getByRole('button', { name: 'Starts, 19:30' }));

    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, new Date(`${TIME_SKIPPED_IN_LOS_ANGELES}Z`));

    expect(onChange).toHaveBeenCalledWith(TIME_SKIPPED_IN_LOS_ANGELES);
  });
});
