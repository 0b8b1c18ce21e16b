export { expect } from '@playwright/test';
export { test } from './fixtures';
export { chooseFiles, enterPasscode, getShareSheet, readSharedHtml } from './standIns';
