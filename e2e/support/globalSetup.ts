import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/backend/paths';
import { runExpoExport } from '../../dev/scripts/expo';
import { startSharedTestServer } from '../../test/server';
import { startStaticServer } from './startStaticServer';

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

/** Exports and serves the preview, and starts the real server. Returns the teardown function. */
export default async function setUpBrowserTests(): Promise<() => Promise<void>> {
  runExpoExport(['--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev']);
  const previewUrl = await startStaticServer(PREVIEW_DIRECTORY);
  process.env.MIZAN_TEST_PREVIEW_URL = previewUrl;
  return startSharedTestServer([previewUrl]);
}
