import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { z } from 'zod';
import { useDevice } from '~/shared/device';
import { parseJson } from '~/shared/lib';
import { useProfile } from '~/shared/session';

const idListSchema = z.array(z.string());

interface SeenIds {
  /** Undefined while loading, and null if this phone has never stored the list. */
  seenIds: string[] | null | undefined;
  replaceSeenIds(ids: string[]): void;
}

/** Persists which notices of `category` the member has seen on this phone. Survives sign-out. */
export function useSeenIds(category: string): SeenIds {
  const { keyValueStorage, crashReports } = useDevice();
  const queryClient = useQueryClient();
  const storageKey = `seen/${useProfile().staffMember.id}/${category}`;

  const { data, isError } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => parseJson(await keyValueStorage.getItem(storageKey), idListSchema),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  const replaceSeenIds = useCallback(
    (ids: string[]) => {
      queryClient.setQueryData([storageKey], ids);
      // After a failed write, the notice appears again at the next launch.
      keyValueStorage.setItem(storageKey, JSON.stringify(ids)).catch(crashReports.reportError);
    },
    [crashReports, keyValueStorage, queryClient, storageKey]
  );

  return { seenIds: isError ? null : data, replaceSeenIds };
}
