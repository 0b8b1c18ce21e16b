import { useState } from 'react';
import {
  createFakePhone,
  createOffice,
  pressButton,
  renderComponent,
  screen,
  waitFor,
} from '~test/render';
import { PhotoField } from '..';

function PhotoForm() {
  const [uris, setUris] = useState<string[]>([]);
  return <PhotoField uris={uris} onChange={setUris} />;
}

async function renderField(phone = createFakePhone()) {
  await renderComponent(<PhotoForm />, { member: await createOffice(), phone });
  return phone;
}

function expectPhotoCount(expectedCount: number) {
  return waitFor(() =>
    expect(screen.queryAllByRole('button', { name: /Remove photo/ })).toHaveLength(expectedCount)
  );
}

test('a picked photo can be removed', async () => {
  await renderField();
  await pressButton('Camera');

  await pressButton('Remove photo 1');

  await expectPhotoCount(0);
});

test('a sixth photo cannot be picked', async () => {
  const { photoPicker } = await renderField();
  await pressButton('Camera');
  await expectPhotoCount(1);

  photoPicker.selectionCount = 9;
  await pressButton('Library');

  await expectPhotoCount(5);
  expect(screen.getByText('A transaction can have up to 5 photos.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
});

test('a gallery that ignores the limit causes an error', async () => {
  const { photoPicker } = await renderField();
  const uris = photoPicker.createPhotos(6);
  jest.spyOn(photoPicker.adapter, 'pickPhotos').mockResolvedValue({ status: 'picked', uris });

  await pressButton('Library');

  expect(await screen.findByRole('alert')).toHaveTextContent(/up to 5 photos/);
  await expectPhotoCount(5);
});

describe('without camera permission', () => {
  async function denyCamera() {
    const phone = await renderField();
    phone.photoPicker.isCameraAllowed = false;
    await pressButton('Camera');
    await screen.findByText(/isn’t allowed to use the camera/);
    return phone;
  }

  test('the message links to the system settings', async () => {
    const phone = await denyCamera();

    await pressButton('Open settings');

    expect(phone.systemSettingsOpenCount).toBe(1);
  });

  test('the library still works', async () => {
    await denyCamera();

    await pressButton('Library');

    await expectPhotoCount(1);
  });
});

test('a photo from a destroyed form is attached only on request', async () => {
  const phone = createFakePhone();
  phone.photoPicker.recoverableCount = 1;
  await renderField(phone);
  await expectPhotoCount(0);

  await pressButton('Attach it here');

  await expectPhotoCount(1);
  expect(screen.queryByText('Attach it here')).toBeNull();
});
