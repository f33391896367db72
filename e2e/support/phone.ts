import { findChromium } from '../../scripts/tasks/chromium.ts';

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-quic'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};
