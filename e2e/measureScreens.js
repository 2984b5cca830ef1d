/* global performance */
/** `npm run benchmark:screens` prints the time from a tap to the frame that shows its result. */
import { expect } from '@playwright/test';
import { createAlarms } from '../benchmark/createAlarms';
import { getMedian } from '../benchmark/statistics';
import { openApp, test } from './support/phone';

const ALARM_COUNTS = [1, 100, 1000];
const RUN_COUNT = 5;
const SETTLE_MS = 700;
const NOW = '2027-01-11T12:00:00+01:00';

const getButton = name => page => page.getByRole('button', { name }).last();
const getRadio = name => page => page.getByRole('radio', { name, exact: true });

/** In order: each step starts on the screen that the last one left. */
const STEPS = [
  ['Switch an alarm', page => page.getByRole('switch').first()],
  ['Filter by Pinned', getRadio('Pinned')],
  ['Show all', getRadio('All')],
  ['Open the editor', getButton(/^\d+:\d+/)],
  ['Save', getButton('Save')],
  ['Open Upcoming', getButton('Upcoming')],
  ['Next month', getButton('Next month')],
  ['Back to the list', getButton('Back')],
  ['Open Sounds', getButton('Sounds')],
  ['Leave Sounds', getButton('Back')],
];

/** Runs in the page. The second frame starts after the first has been painted. */
const measureTap = async element => {
  const startMs = performance.now();
  element.click();
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  return performance.now() - startMs;
};

test('times each step', async ({ browser, baseURL }) => {
  test.setTimeout(0);
  const timesByStep = STEPS.map(() => ALARM_COUNTS.map(() => []));
  for (const [countIndex, alarmCount] of ALARM_COUNTS.entries()) {
    const page = await browser.newPage({ baseURL });
    await page.route('**/index.bundle*', route =>
      route.continue({ url: `${route.request().url()}&dev=false&minify=true` }),
    );
    await openApp(page, {
      now: NOW,
      alarms: createAlarms(alarmCount, NOW.slice(0, 10)),
    });
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
      for (const [stepIndex, [, getControl]] of STEPS.entries()) {
        await page.waitForTimeout(SETTLE_MS);
        timesByStep[stepIndex][countIndex].push(
          await getControl(page).evaluate(measureTap),
        );
      }
    }
    await expect(getButton('New alarm')(page)).toBeVisible();
    await page.close();
  }
  const rows = [
    ['Step', ...ALARM_COUNTS.map(count => `Alarms: ${count}`)],
    ['---', ...ALARM_COUNTS.map(() => '---')],
    ...STEPS.map(([name], index) => [
      name,
      ...timesByStep[index].map(times => Math.round(getMedian(times))),
    ]),
  ];
  console.log(rows.map(cells => `| ${cells.join(' | ')} |`).join('\n'));
});
