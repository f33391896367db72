import { findChromium } from '../../scripts/tasks/chromium.ts';

const UNWANTED_FEATURES = [
  // Each window would load these unseen, for a quarter of the browser's work.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, of which these matter here.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,PaintHolding,ThirdPartyStoragePartitioning',
  'HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,AvoidCorsURLLoaderRestartOnRedirect',
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints',
];

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic', `--disable-features=${UNWANTED_FEATURES}`],
};

export const PHONE = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};
