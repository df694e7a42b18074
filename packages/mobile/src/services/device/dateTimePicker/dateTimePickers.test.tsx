import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

const props = {
  title: 'Meeting time',
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  value: new Date('2030-05-01T12:00'),
  minimumDate: new Date('2030-05-01T10:00'),
  locale: 'en',
  colorScheme: 'light',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};
const pickedTime = new Date('2030-05-03T18:30');

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  beforeEach(() => {
    render(<IosDateTimePicker {...props} />);
    fireEvent(screen.getByLabelText('Meeting time'), 'change', {
      nativeEvent: { timestamp: pickedTime.getTime() },
    });
  });

  test('Done confirms the selected time', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm.mock.calls).toEqual([[pickedTime]]);
  });

  test('Cancel discards the selected time', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  const pickedDay = new Date('2030-05-03T12:00');
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockReturnValue();
  const dismissDialog = jest
    .spyOn(DateTimePickerAndroid, 'dismiss')
    .mockResolvedValue(true);
  const getDialog = () => openDialog.mock.lastCall[0];
  const pickValue = value => act(() => getDialog().onValueChange({}, value));

  beforeEach(() => {
    render(<AndroidDateTimePicker {...props} />);
  });

  test('opens the time dialog on the picked day', () => {
    pickValue(pickedDay);

    expect(getDialog()).toMatchObject({ mode: 'time', value: pickedDay });
  });

  test('confirms once, after both dialogs', () => {
    pickValue(pickedDay);
    pickValue(pickedTime);

    expect(props.onConfirm.mock.calls).toEqual([[pickedTime]]);
  });

  test('raises an earlier time to minimumDate', () => {
    pickValue(props.value);
    pickValue(new Date('2030-05-01T08:00'));

    expect(props.onConfirm).toHaveBeenCalledWith(props.minimumDate);
  });

  test('dismissing the time dialog cancels', () => {
    pickValue(pickedDay);

    getDialog().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('a render does not reopen the dialog', () => {
    screen.rerender(<AndroidDateTimePicker {...props} onCancel={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog', () => {
    screen.unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
}
