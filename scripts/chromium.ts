import { execSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

/** Selects the installed Chromium, or the one that `CHROMIUM_PATH` names, and keeps it off the network. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
  };
}
