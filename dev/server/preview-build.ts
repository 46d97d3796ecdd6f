import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

const BUILD_DIRECTORY = 'dev/dist';

/** Exports the browser preview in production mode. It calls the API at its own origin. */
export async function exportPreview(): Promise<void> {
  await promisify(execFile)('npx', ['expo', 'export', 'dev', '--platform', 'web'], {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

/** Opens the exported preview at the origin of `apiUrl`, with its files read from disk. */
export async function openPreview(page: Page, apiUrl: string): Promise<void> {
  await page.route(
    ({ pathname }) => /^\/($|_expo\/|assets\/|favicon)/.test(pathname),
    (route) => {
      const filePath = decodeURIComponent(new URL(route.request().url()).pathname.slice(1));
      return route.fulfill({ path: join(BUILD_DIRECTORY, filePath || 'index.html') });
    },
  );
  await page.goto(apiUrl);
}

export async function submitCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
