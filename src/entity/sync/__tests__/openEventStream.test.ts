import axios from 'axios';
import { openEventStream } from '../model/openEventStream';

let sockets;
let handlers;
let getAccessToken;
let stream;

function openSocket(url, socketHandlers) {
  sockets.push({ url, ...socketHandlers, send: jest.fn(), close: jest.fn() });
  return sockets.at(-1);
}

const receiveEvent = (type) => sockets.at(-1).onMessage(JSON.stringify({ type }));
const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

beforeEach(async () => {
  jest.useFakeTimers();
  sockets = [];
  handlers = { onConnect: jest.fn(), onEvent: jest.fn(), onDisconnect: jest.fn() };
  getAccessToken = jest.fn().mockResolvedValue('token');
  const api = Object.assign(axios.create({ baseURL: 'https://mizan.test/api' }), {
    getAccessToken,
  });
  stream = openEventStream(api, { openSocket }, handlers);
  await advanceTime(0);
});

test('the token travels in the first message, not in the URL', () => {
  sockets[0].onOpen();

  expect(sockets[0].url).toBe('wss://mizan.test/api/events');
  expect(sockets[0].send.mock.calls).toEqual([['{"accessToken":"token"}']]);
});

test('only the first message reports a connection', () => {
  receiveEvent('heartbeat');
  receiveEvent('accounts');

  expect(handlers.onConnect).toHaveBeenCalledTimes(1);
});

test('a malformed message is skipped', () => {
  sockets[0].onMessage('<html>');
  receiveEvent('accounts');

  expect(handlers.onEvent.mock.calls).toEqual([['accounts']]);
});

test('a closed socket is reopened, and the new connection is reported', async () => {
  receiveEvent('heartbeat');
  sockets[0].onClose();
  await advanceTime(1_000);
  receiveEvent('heartbeat');

  expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
  expect(handlers.onConnect).toHaveBeenCalledTimes(2);
});

test('the delay grows with consecutive failures', async () => {
  getAccessToken.mockClear().mockRejectedValue(new Error('offline'));
  sockets[0].onClose();
  await advanceTime(15_000);

  expect(getAccessToken).toHaveBeenCalledTimes(4);
});

test('a socket is replaced after 50 s without a message', async () => {
  await advanceTime(40_000);
  receiveEvent('heartbeat');
  await advanceTime(49_000);
  expect(sockets[0].close).not.toHaveBeenCalled();

  await advanceTime(2_000);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a late close event of a replaced socket is ignored', async () => {
  await advanceTime(51_000);
  sockets[0].onClose();

  expect(sockets[1].close).not.toHaveBeenCalled();
});

test('reconnectStream skips the delay and opens one socket', async () => {
  sockets[0].onClose();
  stream.reconnectStream();
  stream.reconnectStream();
  await advanceTime(0);

  expect(sockets).toHaveLength(2);
});

test('closeStream ends a reconnection that is waiting for its token', async () => {
  sockets[0].onClose();
  stream.reconnectStream();
  stream.closeStream();
  await advanceTime(120_000);

  expect(sockets).toHaveLength(1);
});
