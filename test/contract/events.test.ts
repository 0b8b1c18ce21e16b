import { EventEmitter, once } from 'node:events';
import { addTeller, createAccount, createOffice } from '~test/support';
import { getBackend } from '~test/support/backend';

let socket;
afterEach(() => socket.close());

/** Resolves after the first heartbeat. The emitter emits each event under its type. */
async function subscribeToEvents({ tokens }) {
  const emitter = new EventEmitter();
  socket = getBackend().openSocket({
    onOpen: () => socket.send(JSON.stringify({ accessToken: tokens.accessToken })),
    onMessage: (text) => emitter.emit(JSON.parse(text).type, JSON.parse(text)),
    onClose: () => emitter.emit('close'),
  });
  await once(emitter, 'heartbeat');
  return emitter;
}

test('a change is announced by its type alone', async () => {
  const owner = await createOffice();
  const event = once(await subscribeToEvents(owner), 'accounts');
  await createAccount(owner);

  await expect(event).resolves.toEqual([{ type: 'accounts' }]);
});

test('disabling a member closes their socket', async () => {
  const owner = await createOffice();
  const teller = await addTeller(owner);
  const closing = once(await subscribeToEvents(teller), 'close');
  await owner.api.patch(`/staff/${teller.staffId}`, { status: 'disabled' });

  await expect(closing).resolves.toEqual([]);
});
