import { chromium, type LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export function chromiumOptions(args: string[] = []): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('No Chromium found. Put it on PATH, or set CHROMIUM_PATH.');
  }
  return {
    executablePath,
    args: ['--autoplay-policy=no-user-gesture-required', ...args],
  };
}

export function launchChromium(args: string[] = []) {
  return chromium.launch(chromiumOptions(args));
}
