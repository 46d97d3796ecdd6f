import { after, afterEach } from 'node:test';

import { chromium } from '@playwright/test';

import { findChromium } from '../dev/server/chromium';

/** Launches Chromium for the current node:test file. Its pages close after each test. */
export async function setUpTestBrowser() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  after(() => browser.close());
  return browser;
}
