import { findBrowser } from './findBrowser.js';

/** Playwright's launch options for the system's Chromium, with a made-up camera and microphone. */
export const chromiumOptions = (...moreArgs) => ({
  executablePath: findBrowser('CHROMIUM', ['chromium', 'chromium-browser', 'google-chrome']),
  args: [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-quic',
    ...moreArgs,
  ],
});
