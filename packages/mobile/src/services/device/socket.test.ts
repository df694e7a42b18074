import { DeviceEventEmitter, NativeModules } from 'react-native';
import { openSocket } from './socket';

const { WebSocketModule } = NativeModules;

global.WebSocket = jest.requireActual(
  'react-native/Libraries/WebSocket/WebSocket'
).default;

function createConnectingSocket() {
  const handlers = { onFrame: jest.fn(), onClose: jest.fn() };
  const socket = openSocket('wss://api.example.com/ws', 'token', handlers);
  const [, , options, id] = WebSocketModule.connect.mock.lastCall;
  const emitEvent = (name, event = {}) =>
    DeviceEventEmitter.emit(name, { id, ...event });
  return { socket, handlers, options, emitEvent };
}

beforeEach(() => jest.clearAllMocks());

test('sends the token as a handshake header', () => {
  const { options } = createConnectingSocket();

  expect(options.headers).toEqual({ Authorization: 'Bearer token' });
});

test('sends frames only while open', () => {
  const { socket, emitEvent } = createConnectingSocket();

  socket.sendFrame('first');
  emitEvent('websocketOpen');
  socket.sendFrame('second');

  expect(WebSocketModule.send.mock.calls).toEqual([
    ['second', expect.any(Number)],
  ]);
});

test('reports a received frame', () => {
  const { handlers, emitEvent } = createConnectingSocket();

  emitEvent('websocketMessage', { type: 'text', data: 'frame' });

  expect(handlers.onFrame).toHaveBeenCalledWith('frame');
});

test('reports the close code', () => {
  const { handlers, emitEvent } = createConnectingSocket();

  emitEvent('websocketClosed', { code: 4401 });

  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});

test('closes a socket that opens after close()', () => {
  const { socket, emitEvent } = createConnectingSocket();
  socket.close();
  WebSocketModule.close.mockClear();

  emitEvent('websocketOpen');

  expect(WebSocketModule.close).toHaveBeenCalledTimes(1);
});
