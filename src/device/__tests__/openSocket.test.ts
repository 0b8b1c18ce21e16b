import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocket, WebSocketServer } from 'ws';
import { openSocket } from '../openSocket';

test('reports the opening, the messages and the closing of a connection', async () => {
  Object.assign(globalThis, { WebSocket });
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (connection) =>
    connection.on('message', (data) => connection.send(`echo ${data}`))
  );
  await once(server, 'listening');
  const messages: string[] = [];

  await new Promise<void>((onClose) => {
    const socket = openSocket(`ws://127.0.0.1:${(server.address() as AddressInfo).port}`, {
      onOpen: () => socket.send('token'),
      onMessage(text) {
        messages.push(text);
        socket.close();
      },
      onClose,
    });
  });
  server.close();

  expect(messages).toEqual(['echo token']);
});
