import { type Href, router } from 'expo-router';
import { useSessionState } from '~/shared/session';

const HOME_PATHS = {
  signed_out: '/sign-in',
  needs_setup: '/business-setup',
  signed_in: '/',
} as const;

/** The router ignores a path that a guard excludes, so the home path depends on the session. */
export function useHomeNavigation(): { homePath: Href; leaveScreen(): void } {
  const homePath = HOME_PATHS[useSessionState().status];

  function leaveScreen(): void {
    if (router.canGoBack()) router.back();
    else router.replace(homePath);
  }

  return { homePath, leaveScreen };
}
