/* global axe, getComputedStyle, innerWidth */
import { expect } from '@playwright/test';
import { CATEGORY_COLORS } from '../src/constants/categories';
import { createAlarm, createUuid } from '../test/createAlarm';
import { STATES, openState } from './states';
import {
  measureContrast,
  measureTextContrast,
} from './support/measureContrast';
import {
  getRow,
  jumpToNextRing,
  openApp,
  setColorScheme,
  tapButton,
  test,
} from './support/phone';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_TARGET_SIZE = 44;
const COLOR_SCHEMES = ['light', 'dark'];
const CONTROL_SELECTOR =
  'button, input, [tabindex="0"], [role=radio], [role=switch], [role=checkbox], [role=slider]';

const listAxeViolations = page =>
  page.evaluate(async () => {
    const { violations } = await axe.run();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 160)}`),
    );
  });

/** `{ name, role, width, height }` of each control that assistive technology can reach. */
const listControls = page =>
  page.$$eval(CONTROL_SELECTOR, elements =>
    elements
      .filter(
        element =>
          element.checkVisibility() &&
          element.offsetHeight > 0 &&
          !element.closest('[aria-hidden=true]'),
      )
      .map(element => ({
        name: element.ariaLabel ?? element.textContent,
        role: element.role ?? (element.tagName === 'INPUT' ? 'textbox' : null),
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );

const expectReadable = results => {
  expect(results.length).toBeGreaterThan(0);
  expect(results.filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO)).toEqual([]);
};

for (const [stateName, state] of Object.entries(STATES)) {
  test(`${stateName} is accessible in both themes`, async ({ page }) => {
    await openState(page, state);
    await page.addScriptTag({ path: require.resolve('axe-core') });

    const controls = await listControls(page);
    expect(controls.length).toBeGreaterThan(0);
    expect
      .soft(controls.filter(({ name, role }) => !name.trim() || !role))
      .toEqual([]);
    expect
      .soft(
        controls.filter(
          ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE,
        ),
      )
      .toEqual([]);
    for (const colorScheme of COLOR_SCHEMES) {
      await setColorScheme(page, colorScheme);
      expect.soft(await listAxeViolations(page)).toEqual([]);
      expectReadable(await measureTextContrast(page));
    }
  });
}

for (const hour of [2, 6, 12, 18]) {
  test(`text is readable on the sky at hour ${hour}`, async ({ page }) => {
    await openState(page, {
      phone: { alarms: [createAlarm({ hour, minute: 59 })] },
    });
    expectReadable(await measureTextContrast(page));

    await jumpToNextRing(page);
    await page.getByRole('button', { name: 'Stop' }).waitFor();

    expectReadable(await measureTextContrast(page));
  });
}

test('all 12 category colors are readable on their tiles in both themes', async ({
  page,
}) => {
  const categories = CATEGORY_COLORS.map(({ name, light }, index) => ({
    id: createUuid(index),
    name,
    colorHex: light,
    icon: 'star',
    preset: false,
    sortOrder: index,
  }));
  const alarms = categories.map(({ id }, index) =>
    createAlarm({ id, categoryId: id, pinned: true, pinOrder: index }),
  );
  await page.setViewportSize({ width: 390, height: 1500 });
  await openState(page, { phone: { categories, alarms } });

  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    const samples = await page.$$eval(
      '[aria-label*=", Alarm, Every"] svg path',
      paths =>
        paths.map(path => ({
          name: path.getAttribute('fill'),
          color: getComputedStyle(path).fill,
          box: path.getBoundingClientRect().toJSON(),
        })),
    );
    expect(new Set(samples.map(sample => sample.color)).size).toBe(
      CATEGORY_COLORS.length,
    );
    expectReadable(await measureContrast(page, samples));
  }
});

test('a dialog holds focus and then returns it', async ({ page }) => {
  await openApp(page, { alarms: [createAlarm()] });
  await getRow(page, 'Alarm').click();
  await tapButton(page, 'Delete alarm');

  for (let pressCount = 0; pressCount < 4; pressCount++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');

  await expect(
    page.getByRole('button', { name: 'Delete alarm' }),
  ).toBeFocused();
});

test.describe('at 200% text on a 320 pt screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  const LARGE_TEXT = { fontScale: 2 };

  /** Runs in the page: whether the time and its AM or PM fit their container and the screen. */
  const isTimeWhole = digits => {
    const container = digits.parentElement;
    const box = container.getBoundingClientRect();
    return (
      container.scrollWidth <= Math.ceil(box.width) &&
      box.left >= 0 &&
      box.right <= innerWidth &&
      [...container.children].every(
        text =>
          text.offsetHeight <= parseFloat(getComputedStyle(text).lineHeight),
      )
    );
  };

  for (const stateName of ['list-longest-text', 'ringing-longest-text']) {
    test(`12:59 PM is whole in ${stateName}`, async ({ page }) => {
      await openState(page, STATES[stateName], LARGE_TEXT);

      const times = await page.getByText('12:59', { exact: true }).all();

      expect(times.length).toBeGreaterThan(0);
      for (const time of times) {
        expect(await time.evaluate(isTimeWhole)).toBe(true);
      }
    });
  }

  for (const [stateName, name] of [
    ['ringing-longest-text', 'Stop'],
    ['editor-options', 'Save'],
  ]) {
    test(`${name} is on screen without scrolling`, async ({ page }) => {
      await openState(page, STATES[stateName], LARGE_TEXT);

      await expect(
        page.getByRole('button', { name, exact: true }),
      ).toBeInViewport({ ratio: 1 });
    });
  }

  test('a blocked Save scrolls to its error', async ({ page }) => {
    await openState(page, STATES['editor-weekly-error'], LARGE_TEXT);

    await expect(page.getByText('Choose at least one day')).toBeInViewport();
  });
});
