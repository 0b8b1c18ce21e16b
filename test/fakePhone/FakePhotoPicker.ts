import type { PhotoPicker, PhotoSource } from '~/shared/device';
import type { FakeStorage, FileContent } from './FakeStorage';

/** A gray JPEG of 8 × 8 pixels. */
export const SAMPLE_JPEG = Buffer.from(
  '/9j/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEB' +
    'AQEBAQEBAQEBAQH/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAA' +
    'AAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64'
);

/** The phone's camera and photo library. */
export class FakePhotoPicker {
  isCameraAllowed = true;
  /** How many photos the user selects in each pick. Zero cancels it. */
  selectionCount = 1;
  photoContent: FileContent = SAMPLE_JPEG;
  /** How many photos Android holds from a destroyed activity. */
  recoverableCount = 0;
  readonly picks: { source: PhotoSource; maxCount: number }[] = [];

  constructor(private readonly storage: FakeStorage) {}

  readonly adapter: PhotoPicker = {
    pickPhotos: async (source, maxCount) => {
      this.picks.push({ source, maxCount });
      if (source === 'camera' && !this.isCameraAllowed) return { status: 'permission_denied' };
      const count = Math.min(this.selectionCount, source === 'camera' ? 1 : maxCount);
      return { status: 'picked', uris: this.createPhotos(count) };
    },
    recoverPhotos: async () => {
      const uris = this.createPhotos(this.recoverableCount);
      this.recoverableCount = 0;
      return uris;
    },
  };

  /** Returns the URIs of new temporary photo files. */
  createPhotos(count: number): string[] {
    return Array.from({ length: count }, () =>
      this.storage.createTemporaryFile('photo.jpg', this.photoContent)
    );
  }
}
