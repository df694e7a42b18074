import { I18nManager } from 'react-native';
import Restart from 'react-native-restart';
import { layoutDirection } from './layoutDirection';

jest.useFakeTimers();
jest.spyOn(I18nManager, 'allowRTL');
jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

test.each([true, false])(
  "overrides the phone's direction with isRightToLeft %p",
  isRightToLeft => {
    layoutDirection.applyDirection(isRightToLeft);

    expect(I18nManager.allowRTL).toHaveBeenCalledWith(isRightToLeft);
    expect(I18nManager.forceRTL).toHaveBeenCalledWith(isRightToLeft);
  }
);

test('restarts when the direction changes', () => {
  layoutDirection.applyDirection(true);
  jest.runAllTimers();

  expect(Restart.restart).toHaveBeenCalledTimes(1);
});

test('does not restart when the direction is unchanged', () => {
  layoutDirection.applyDirection(false);
  jest.runAllTimers();

  expect(Restart.restart).not.toHaveBeenCalled();
});
