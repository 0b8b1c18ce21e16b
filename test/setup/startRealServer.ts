import { startSharedTestServer } from '../server';

declare global {
  var stopSharedTestServer: (() => Promise<void>) | undefined;
}

export default async function startRealServer(): Promise<void> {
  globalThis.stopSharedTestServer = await startSharedTestServer();
}
