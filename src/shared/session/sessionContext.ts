import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { ApiClient } from '~/shared/api';
import { createRequiredContext } from '~/shared/lib';
import type { Session, SessionState } from './createSession';
import type { Profile } from './profile';

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

// These two are provided only to the routes of a signed-in member.
export const [ApiContext, useApi] = createRequiredContext<ApiClient>('ApiContext');
export const [ProfileContext, useProfile] = createRequiredContext<Profile>('ProfileContext');

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

export function usePermissions(): { isOwner: boolean; canVoid: boolean } {
  const { role, canVoid } = useProfile().staffMember;
  return { isOwner: role === 'owner', canVoid: role === 'owner' || canVoid };
}

export type GetExponent = (currency: string) => number;

/** Returns a lookup of decimal places. It throws for an unknown currency instead of guessing. */
export function useGetExponent(): GetExponent {
  const { currencyExponents } = useProfile();
  return useCallback(
    (currency) => {
      const exponent = currencyExponents[currency];
      if (exponent === undefined) throw new Error(`Currency ${currency} has no exponent`);
      return exponent;
    },
    [currencyExponents]
  );
}
