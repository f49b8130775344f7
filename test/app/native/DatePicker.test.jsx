import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { initializeI18n } from '../../../src/i18n/initializeI18n';
import { DatePicker } from '../../../src/native/DatePicker';
import { setRuntime } from '../../../src/services/runtime';
import { createFakeDevice } from '../support/fakeDevice';
import { setPlatform } from './support/platform';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

/** Returns the picker's `onChange` mock. */
const openPicker = props => {
  const onChange = jest.fn();
  render(
    <DatePicker
      label="Start"
      value={null}
      initialDate="2027-06-01"
      onChange={onChange}
      {...props}
    />,
  );
  pressButton('Start');
  return onChange;
};

beforeAll(() => {
  initializeI18n([]);
  setRuntime({ device: createFakeDevice() });
});

describe('on iOS', () => {
  const selectDate = date =>
    act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, date));

  test('confirms the initial date when no wheel has moved', () => {
    const onChange = openPicker();
    pressButton('Done');
    expect(onChange).toHaveBeenCalledWith('2027-06-01');
  });

  test('reports the selected date once, on confirmation', () => {
    const onChange = openPicker();
    selectDate(new Date(2027, 5, 9, 23, 30));
    pressButton('Done');
    expect(onChange.mock.calls).toEqual([['2027-06-09']]);
  });

  test('discards the selection when the sheet is closed', () => {
    const onChange = openPicker();
    selectDate(new Date(2027, 5, 9));
    pressButton('Close');
    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    ['minimumDate', '2027-07-01'],
    ['maximumDate', '2027-05-01'],
  ])('moves an initial date beyond %s onto it', (propName, limit) => {
    const onChange = openPicker({ [propName]: limit });
    pressButton('Done');
    expect(onChange).toHaveBeenCalledWith(limit);
  });
});

describe('on Android', () => {
  const getDialogProps = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => {
    setPlatform('android');
  });

  test('offers dates before 1970 when no minimum is given', () => {
    openPicker();
    expect(getDialogProps().minimumDate.getFullYear()).toBeLessThan(1920);
  });

  test('reports the chosen calendar date', () => {
    const onChange = openPicker();
    getDialogProps().onValueChange({}, new Date(1958, 2, 4));
    expect(onChange).toHaveBeenCalledWith('1958-03-04');
  });
});
