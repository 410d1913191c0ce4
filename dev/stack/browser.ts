import { existsSync } from 'node:fs';
import path from 'node:path';
import { ROOT, startChild } from './children';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH where it is set, else the first on the PATH. */
export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : onPath).find(existsSync);
}

function isWanted(): boolean {
  const hasDisplay =
    process.platform !== 'linux' || process.env.DISPLAY || process.env.WAYLAND_DISPLAY;
  return Boolean(hasDisplay) && process.env.BROWSER !== 'none' && !process.env.CI;
}

/** With a profile of its own, since a Chromium that is already running would ignore the size. */
export function openAtPhoneSize(url: string, ending: AbortSignal): void {
  if (!isWanted()) return;
  const chromium = findChromium();
  if (!chromium) {
    console.error(
      'Chromium is missing: install it or set CHROMIUM_PATH, or open the address yourself.',
    );
    return;
  }
  const args = [
    `--app=${url}`,
    '--window-size=390,844',
    `--user-data-dir=${path.join(ROOT, '.cache/chromium')}`,
    '--no-first-run',
    '--no-default-browser-check',
    '--disable-background-networking',
  ];
  const giveUp = () => {
    if (!ending.aborted) console.error('Chromium did not start: open the address yourself.');
  };
  startChild(chromium, args, { stdio: 'ignore' }).exitCode.then(
    (code) => code !== 0 && giveUp(),
    giveUp,
  );
}
