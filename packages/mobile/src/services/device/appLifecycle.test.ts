import { AppState } from 'react-native';
import Restart from 'react-native-restart';
import { appLifecycle } from './appLifecycle';

function collectForegroundChanges(states: string[]) {
  const changes = [];
  appLifecycle.watchForeground(isForeground => changes.push(isForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  states.forEach(state => emitChange(state));
  return changes;
}

test('reports leaving and returning once each', () => {
  expect(
    collectForegroundChanges(['inactive', 'background', 'inactive', 'active'])
  ).toEqual([false, true]);
});

test('stays in the foreground under a system dialog', () => {
  expect(collectForegroundChanges(['inactive', 'active'])).toEqual([]);
});

test('restarts the app', () => {
  appLifecycle.restartApp();

  expect(Restart.restart).toHaveBeenCalledTimes(1);
});
