import { execFileSync } from 'node:child_process';

/** The system's Chromium, from the CHROMIUM setting or the PATH. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-quic'],
};
