import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

function collectOnlineStates(connectionStates: (boolean | null)[]) {
  const onlineStates = [];
  createConnectivity().watchConnectivity(isOnline =>
    onlineStates.push(isOnline)
  );
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => emitState({ isConnected }));
  return onlineStates;
}

test('reports the first state and then only changes', () => {
  expect(collectOnlineStates([true, true, false, false, true])).toEqual([
    true,
    false,
    true,
  ]);
});

test('counts an unknown state as online', () => {
  expect(collectOnlineStates([null])).toEqual([true]);
});

test('disables the third-party reachability request', () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
