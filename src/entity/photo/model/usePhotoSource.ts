import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useDevice } from '~/shared/device';
import { useApi } from '~/shared/session';
import { getPhotoPath } from './photoStorage';
import type { DisplayedPhoto } from './useTransactionPhotos';

export function usePhotoSource({ id, status }: DisplayedPhoto): UseQueryResult<ImageSource> {
  const api = useApi();
  const { files } = useDevice();
  const isUploaded = status === 'uploaded';

  return useQuery({
    queryKey: ['photos', id, { isUploaded }],
    async queryFn(): Promise<ImageSource> {
      if (!isUploaded) return { uri: await files.getUri(getPhotoPath(id)) };
      return {
        uri: api.getUri({ url: `/photos/${id}` }),
        headers: { Authorization: await api.getAuthorizationHeader() },
        cacheKey: id,
      };
    },
    // The access token expires, so a source is never reused.
    staleTime: 0,
    gcTime: 0,
  });
}
