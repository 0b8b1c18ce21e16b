import { Image } from 'expo-image';
import { act, getServerTransactions, pressButton, renderApp, screen, waitFor } from '~test/render';
import { createLedger } from './createLedger';

const UPLOAD_ROUTE = /^POST .*photos$/;

async function renderDetail() {
  const { owner, url } = await createLedger();
  const app = await renderApp({ member: owner, url });
  await screen.findByText('Photos');
  return { ...app, owner, url };
}

const findButton = (name: string) => screen.findByRole('button', { name });

test('a photo that is added offline waits, then uploads', async () => {
  const { phone } = await renderDetail();
  phone.network.setConnected(false);

  await pressButton('Camera');
  await findButton('Photo 1, waiting to upload');
  phone.network.setConnected(true);

  expect(await findButton('Photo 1')).toBeOnTheScreen();
});

test('a refused photo shows the reason, and can be removed', async () => {
  const { phone } = await renderDetail();
  phone.photoPicker.photoContent = 'Not a JPEG';

  await pressButton('Library');
  await screen.findByText('This photo couldn’t be read. Take it again or choose another.');
  await pressButton('Remove photo 1');

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Photo 1/ })).toBeNull());
});

test('a failed photo can be retried', async () => {
  const { phone } = await renderDetail();
  phone.network.failRequests('payload_too_large', { route: UPLOAD_ROUTE, count: 1 });
  await pressButton('Library');
  await findButton('Photo 1, not uploaded');

  await pressButton('Retry');

  expect(await findButton('Photo 1')).toBeOnTheScreen();
});

test('a photo that cannot be stored shows an error', async () => {
  const { phone } = await renderDetail();
  phone.storage.failWrites({ prefix: 'photos/' });

  await pressButton('Camera');

  expect(await screen.findByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
});

test('a photo that Android delivers after a restart reaches its transaction', async () => {
  const { phone, owner, restartApp } = await renderDetail();
  phone.photoPicker.selectionCount = 0;
  await pressButton('Camera');
  await waitFor(() => expect(phone.photoPicker.picks).toHaveLength(1));

  phone.photoPicker.recoverableCount = 1;
  await restartApp();

  await waitFor(async () => {
    const [deposit] = await getServerTransactions(owner);
    expect(deposit?.photoIds).toHaveLength(1);
  });
});

test('a downloaded photo stays in memory only, until sign-out', async () => {
  const { services } = await renderDetail();
  await pressButton('Camera');
  await findButton('Photo 1');
  const image = await waitFor(() => screen.UNSAFE_getByType(Image));
  expect(image.props.cachePolicy).toBe('memory');
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');

  await act(() => services.session.endSession());

  expect(clearMemoryCache).toHaveBeenCalled();
});

describe('the viewer', () => {
  beforeEach(async () => {
    const { phone } = await renderDetail();
    phone.photoPicker.selectionCount = 3;
    await pressButton('Library');
    await findButton('Photo 3');
    await pressButton('Photo 2');
  });

  test('opens at the pressed photo and steps to the last', async () => {
    await screen.findByText('2 of 3');

    await pressButton('Next photo');

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
  });

  test('offers a retry when the download fails', async () => {
    const findImage = () => waitFor(() => screen.UNSAFE_getByProps({ allowDownscaling: false }));
    const image = await findImage();
    await act(async () => image.props.onError({ error: 'Timed out' }));
    await screen.findByText('Couldn’t load this photo');

    await pressButton('Retry');

    expect((await findImage()).props.source.headers.Authorization).toMatch(/^Bearer /);
  });
});
