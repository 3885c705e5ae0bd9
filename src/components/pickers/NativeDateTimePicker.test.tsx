import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildLocale } from '../../../test/builders';
import { setPhoneTimeZone } from '../../../test/phoneTimeZone';
import { NativeDateTimePicker } from './NativeDateTimePicker';

function buildProps(mode: 'date' | 'time', value: string) {
  return {
    mode,
    value,
    title: 'Pick',
    locale: buildLocale(),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['Pacific/Honolulu', 'Pacific/Auckland'])('on iOS in %s', (timeZone) => {
  beforeEach(() => setPhoneTimeZone(timeZone));

  it('opens on the calendar date', () => {
    render(<NativeDateTimePicker {...buildProps('date', '2027-01-15')} />);

    expect(screen.UNSAFE_getByType(DateTimePicker).props.value.toDateString()).toBe(
      'Fri Jan 15 2027',
    );
  });

  it.each([0, 23])('confirms 15 January picked at hour %i as 2027-01-15', (hour) => {
    const props = buildProps('date', '2027-01-10');
    render(<NativeDateTimePicker {...props} />);

    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(2027, 0, 15, hour),
    );
    fireEvent.press(screen.getByText('Done'));

    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-15');
  });
});

describe('on Android', () => {
  function mockDialog() {
    jest.replaceProperty(Platform, 'OS', 'android');
    return jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  }

  it('confirms the picked wall-clock time', () => {
    const openDialog = mockDialog();
    const props = buildProps('time', '08:00');
    render(<NativeDateTimePicker {...props} />);

    openDialog.mock.calls[0][0].onValueChange({}, new Date(2025, 0, 15, 17, 5));

    expect(props.onConfirm).toHaveBeenCalledWith('17:05');
  });

  it('does not reopen the dialog when it renders again', () => {
    const openDialog = mockDialog();
    render(<NativeDateTimePicker {...buildProps('time', '08:00')} />);

    screen.rerender(<NativeDateTimePicker {...buildProps('time', '08:00')} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
