import { createFakePhone } from '~test/support';
import { openPhotoQueue } from '../model/openPhotoQueue';

const TELLER = { id: 'tala', businessId: 'office', role: 'staff' } as const;

test('photos keep their order across a restart', async () => {
  const phone = createFakePhone();
  const queue = await openPhotoQueue(phone.launchDevice(), TELLER);
  await queue.enqueuePhotos('deposit', phone.photoPicker.createPhotos(5));

  const reopenedQueue = await openPhotoQueue(phone.launchDevice(), TELLER);

  expect(reopenedQueue.store.getState().photos).toEqual(queue.store.getState().photos);
});

test('a record of format version 1 is readable', async () => {
  const phone = createFakePhone();
  phone.storage.values.set(
    'photos/office/receipt',
    '{"formatVersion":1,"photo":{"id":"receipt","clientId":"deposit","authorId":"tala","queueIndex":1,"failure":null}}'
  );

  const queue = await openPhotoQueue(phone.launchDevice(), TELLER);

  expect(queue.store.getState().photos).toMatchObject([{ id: 'receipt', clientId: 'deposit' }]);
});

test('an unreadable record is reported and kept', async () => {
  const phone = createFakePhone();
  phone.storage.values.set('photos/office/receipt', '{"formatVersion":2}');

  await openPhotoQueue(phone.launchDevice(), TELLER);

  expect(phone.reportedErrors).toHaveLength(1);
  expect(phone.storage.values.has('photos/office/receipt')).toBe(true);
});

test('a failed record write leaves no file behind', async () => {
  const phone = createFakePhone();
  const queue = await openPhotoQueue(phone.launchDevice(), TELLER);
  phone.storage.failWrites({ prefix: 'photos/office/' });

  const result = queue.enqueuePhotos('deposit', phone.photoPicker.createPhotos(1));

  await expect(result).rejects.toMatchObject({ code: 'storage' });
  expect([...phone.storage.files.keys()].filter((path) => path.startsWith('photos/'))).toEqual([]);
});
