import { test as baseTest, expect } from '@playwright/test';
import { createSampleAlarms } from '../../dev/sampleAlarms';
import { THEME_COLORS } from '../../src/constants/theme';
import { getTimeZone } from '../../test/fakes/getTimeZone';
import { toStoredValues } from '../../test/fakes/Storage';

const TIME_ZONE_ID = 'Europe/Berlin';
const DEFAULT_NOW = '2024-05-13T23:33:00+02:00';

export const SAMPLE_ALARMS = createSampleAlarms(
  Date.parse(DEFAULT_NOW),
  getTimeZone(TIME_ZONE_ID),
);

/** Playwright's `test`, which also fails on any console error or warning. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/**
 * Opens the app with `collections` stored already. `device` sets DeviceSettings,
 * and `storedValues` are raw storage values. A reload keeps what the app stored.
 */
export const openApp = async (
  page,
  {
    now = DEFAULT_NOW,
    permission = 'granted',
    device,
    storedValues,
    ...collections
  } = {},
) => {
  const state = {
    timeZoneId: TIME_ZONE_ID,
    device: { is24HourClock: false, ...device },
    scheduler: { permission },
    storedValues: { ...toStoredValues(collections), ...storedValues },
  };
  await page.addInitScript(
    ([initialState, startAt]) => {
      localStorage['larkbell.phone'] ??= JSON.stringify({
        ...initialState,
        clockOffsetMs: startAt - Date.now(),
      });
    },
    [state, Date.parse(now)],
  );
  await page.goto('/dev/phone.html');
  await page.getByRole('button', { name: 'New alarm' }).waitFor();
};

/** The list row of the alarm whose label is `label`. */
export const getRow = (page, label) =>
  page.getByRole('button', { name: new RegExp(`^\\d[^,]*, ${label},`) });

/** Resolves when the page background, which JavaScript draws, has that theme. */
export const setColorScheme = async (page, colorScheme) => {
  await page.emulateMedia({ colorScheme });
  await page
    .locator(`stop[stop-color="${THEME_COLORS[colorScheme].page}" i]`)
    .first()
    .waitFor({ state: 'attached' });
};

export const jumpToNextRing = page =>
  page.evaluate(() => globalThis.preview.jumpToNextRing());

export const tapButton = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();

/** Presses the centre of `locator`, moves by `deltaX` and `deltaY`, and releases. */
export const dragBy = async (page, locator, deltaX, deltaY) => {
  await locator.scrollIntoViewIfNeeded();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(100);
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, {
    steps: 20,
  });
  await page.waitForTimeout(100);
  await page.mouse.up();
};
