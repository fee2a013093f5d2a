import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
  .find(existsSync);

/** With neither, Playwright uses the browser that `npx playwright install chromium` fetched. */
export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? onPath };

export const phonePage = { viewport: { width: 390, height: 844 }, locale: 'en-US' };
