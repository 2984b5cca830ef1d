import { openApp } from '../support/phone';
import { ALARM_STATES } from './alarmStates';
import { CATEGORY_STATES } from './categoryStates';
import { SETTINGS_STATES } from './settingsStates';
import { SOUND_STATES } from './soundStates';
import { UPCOMING_STATES } from './upcomingStates';

const ANIMATION_MS = 700;

/**
 * Every screen, sheet, dialog and state, for the screenshots and accessibility
 * tests. `phone` holds openApp's options, and `open(page)` gets from the list there.
 */
export const STATES = {
  ...ALARM_STATES,
  ...SOUND_STATES,
  ...CATEGORY_STATES,
  ...SETTINGS_STATES,
  ...UPCOMING_STATES,
};

export const openState = async (page, { phone, open }, device) => {
  await openApp(page, { ...phone, device: { ...phone?.device, ...device } });
  await open?.(page);
  await page.waitForTimeout(ANIMATION_MS);
};
