import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { keepAwake } from './keepAwake';

test('keeps the screen on', () => {
  keepAwake.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('lets the screen turn off', () => {
  keepAwake.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
