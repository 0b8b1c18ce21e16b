import { fakeApi } from '../fakeApi';
import type { ApiEndpoint } from './transport';

export interface Backend extends ApiEndpoint {
  /** Resolves to the invitation's one-time code. */
  inviteOwner(email: string): Promise<string>;
  /** Resolves to the one-time code in the last mail to `email`. */
  readMailedCode(email: string): Promise<string>;
}

let activeBackend: Backend = fakeApi;

export function getBackend(): Backend {
  return activeBackend;
}

/** The acceptance tests' setup replaces the fake API with the real server. */
export function setBackend(backend: Backend): void {
  activeBackend = backend;
}
