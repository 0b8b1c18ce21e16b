export { getCachePath } from './cachePath';
export { createSession, type Session } from './createSession';
export type { Profile } from './profile';
export {
  ApiContext,
  type GetExponent,
  ProfileContext,
  SessionContext,
  useApi,
  useGetExponent,
  usePermissions,
  useProfile,
  useSession,
  useSessionState,
} from './sessionContext';
