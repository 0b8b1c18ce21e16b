export default async function stopRealServer(): Promise<void> {
  await globalThis.stopSharedTestServer?.();
}
