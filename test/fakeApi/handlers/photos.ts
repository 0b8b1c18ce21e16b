import { requireMember } from '../access';
import { refuseRequest } from '../errors';
import { publishEvents } from '../events';
import { http } from '../http';
import { requireTransaction } from '../transactions';

const MAX_PHOTO_COUNT = 5;

/** React Native's FormData type, which hides Node's, has no `get`. */
interface UploadForm {
  get(name: 'id'): string;
  get(name: 'file'): Blob;
}

async function isJpeg(file: Blob): Promise<boolean> {
  const [firstByte, secondByte] = new Uint8Array(await file.arrayBuffer());
  return firstByte === 0xff && secondByte === 0xd8;
}

export const photoHandlers = [
  http.post('/transactions/{id}/photos', async ({ request, params, response }) => {
    const { office } = requireMember(request);
    const transaction = requireTransaction(office, params.id);
    const form = (await request.formData()) as unknown as UploadForm;
    const id = form.get('id');
    const file = form.get('file');
    if (!(await isJpeg(file))) refuseRequest('invalid_photo', 'file');

    const existing = office.photos.get(id);
    if (existing) return response(200).json(existing.photo);
    if (transaction.photoIds.length >= MAX_PHOTO_COUNT) refuseRequest('photo_limit_exceeded');

    const photo = {
      id,
      transactionId: transaction.id,
      storageKey: `${office.business.id}/${id}.jpg`,
      width: 1_600,
      height: 1_200,
      status: 'uploaded',
    } as const;
    office.photos.set(id, { photo, file });
    transaction.photoIds.push(id);
    publishEvents(office, 'transactions');
    return response(201).json(photo);
  }),

  http.get('/photos/{id}', ({ request, params, response }) => {
    const { office } = requireMember(request);
    const { file } = office.photos.get(params.id) ?? refuseRequest('not_found');
    return response.untyped(new Response(file));
  }),
];
