import axios from 'axios';
import WebSocket from 'ws';
import { getSharedTestServer, inviteOwner, readMailedCode } from '../server';
import { setBackend } from '../support/backend';

const server = getSharedTestServer();
const httpClient = axios.create({
  baseURL: server.apiUrl,
  adapter: 'http',
  proxy: false,
  responseType: 'text',
  validateStatus: null,
});

setBackend({
  inviteOwner: (email) => inviteOwner(server, email),
  readMailedCode: (email) => readMailedCode(server, email),

  async sendRequest({ method, path, queryString, headers, body }) {
    const response = await httpClient({ method, url: path + queryString, headers, data: body });
    return { status: response.status, body: response.data };
  },

  openSocket(handlers) {
    const socket = new WebSocket(`${server.apiUrl.replace(/^http/, 'ws')}/events`);
    socket.on('open', handlers.onOpen);
    socket.on('message', (data) => handlers.onMessage(String(data)));
    socket.on('close', handlers.onClose);
    // Every error is followed by a close event.
    socket.on('error', () => undefined);
    return { send: (text) => socket.send(text), close: () => socket.terminate() };
  },
});
