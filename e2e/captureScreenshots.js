/** `npm run screenshots` writes screenshots/<variant>/<state>-<theme>.png. */
import { STATES, openState } from './states';
import { setColorScheme, test } from './support/phone';

const REGULAR_PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 54, bottom: 26 },
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

const VARIANTS = {
  regular: REGULAR_PHONE,
  small: SMALL_PHONE,
  'large-text': { ...SMALL_PHONE, device: { fontScale: 2 } },
  'reduced-motion': {
    ...REGULAR_PHONE,
    device: { isReduceMotionEnabled: true },
  },
};

test.use({ deviceScaleFactor: 2 });

for (const [variantName, { viewport, insets, device }] of Object.entries(
  VARIANTS,
)) {
  for (const [stateName, state] of Object.entries(STATES)) {
    test(`${variantName}/${stateName}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await openState(page, state, device);
      for (const colorScheme of ['light', 'dark']) {
        await setColorScheme(page, colorScheme);
        await page.screenshot({
          path: `screenshots/${variantName}/${stateName}-${colorScheme}.png`,
        });
      }
    });
  }
}
