import { findBrowser } from './findBrowser.js';

// The shell builds no browser window around each page, which costs seconds in every test.
const NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's launch options for the system's Chromium, with a made-up camera and microphone. */
export const chromiumOptions = (...moreArgs) => ({
  executablePath: findBrowser('CHROMIUM', NAMES),
  args: [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-quic',
    ...moreArgs,
  ],
});
