import { expect } from '@playwright/test';
import {
  SAMPLE_ALARMS,
  dragBy,
  getRow,
  jumpToNextRing,
  openApp,
  tapButton,
  test,
} from './support/phone';

const WHEEL_ITEM_HEIGHT = 52;

const turnWheel = async (page, name, itemCount) => {
  await page.getByRole('slider', { name }).hover();
  await page.mouse.wheel(0, itemCount * WHEEL_ITEM_HEIGHT);
};

const getRowTop = async (page, label) =>
  (await getRow(page, label).boundingBox()).y;

test('an alarm set on the wheels rings, snoozes, rings again and stops', async ({
  page,
}) => {
  await openApp(page, { permission: 'undecided' });
  await tapButton(page, 'Create');
  await turnWheel(page, 'Hour', -1);
  await expect(page.getByText(/Next ring: Tue 14 May, 6:00\sAM/)).toBeVisible();
  await turnWheel(page, 'Minute', 45);
  await expect(page.getByText(/Next ring: Tue 14 May, 6:45\sAM/)).toBeVisible();
  await tapButton(page, 'Save');
  await expect(page.getByTestId('toast')).toHaveText(/^Rings in 7 h/);

  await jumpToNextRing(page);
  await tapButton(page, 'Snooze 9 min');
  await expect(page.getByText(/Snoozed until 6:54\sAM/)).toBeVisible();
  await jumpToNextRing(page);
  await expect(page.getByText(/Snoozed once/)).toBeVisible();
  await tapButton(page, 'Stop');

  await expect(page.getByText('All alarms are off')).toBeVisible();
});

test('a double tap on Stop reaches nothing beneath it', async ({ page }) => {
  await openApp(page, { alarms: SAMPLE_ALARMS });
  await jumpToNextRing(page);

  await page.getByRole('button', { name: 'Stop' }).dblclick();

  await expect(
    page.getByRole('heading', { name: 'Alarms', exact: true }),
  ).toBeVisible();
});

test('swiping a row left reveals Delete', async ({ page }) => {
  await openApp(page, { alarms: SAMPLE_ALARMS });

  await dragBy(page, getRow(page, 'Morning run'), -130, 0);
  await tapButton(page, 'Delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByTestId('toast')).toHaveText('Alarm deleted');
  await expect(getRow(page, 'Morning run')).toHaveCount(0);
});

test('swiping a pinned row right reveals Unpin', async ({ page }) => {
  await openApp(page, { alarms: SAMPLE_ALARMS });

  await dragBy(page, getRow(page, 'Wake up'), 170, 0);
  await tapButton(page, 'Unpin');

  await expect
    .poll(
      async () =>
        (await getRowTop(page, 'Wake up')) >
        (await getRowTop(page, 'Morning run')),
    )
    .toBe(true);
});

test('swiping a second row closes the first', async ({ page }) => {
  await openApp(page, { alarms: SAMPLE_ALARMS });

  await dragBy(page, getRow(page, 'Wake up'), -130, 0);
  await dragBy(page, getRow(page, 'Power nap'), -130, 0);

  await expect(getRow(page, 'Wake up')).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Duplicate' })).toHaveCount(1);
});

test('a row opens its alarm after a cancelled swipe', async ({ page }) => {
  await openApp(page, { alarms: SAMPLE_ALARMS });
  const row = getRow(page, 'Wake up');
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = deltaX => ({ x: x + width / 2 + deltaX, y: y + height / 2 });
  await sendTouch('touchStart', [getPoint(0)]);
  for (const deltaX of [-20, -40, -60, -80]) {
    await sendTouch('touchMove', [getPoint(deltaX)]);
  }
  await expect(page.getByRole('button', { name: 'Duplicate' })).toBeAttached();
  await sendTouch('touchCancel', []);

  await row.click();

  await expect(page.getByRole('heading', { name: 'Edit alarm' })).toBeVisible();
});

test('check 11: a dragged pinned row keeps its position after a reload', async ({
  page,
}) => {
  await openApp(page, { alarms: SAMPLE_ALARMS });
  const isNapFirst = async () =>
    (await getRowTop(page, 'Power nap')) < (await getRowTop(page, 'Wake up'));
  expect(await isNapFirst()).toBe(false);

  await dragBy(page, page.getByTestId('drag-handle').first(), 0, 100);
  await expect.poll(isNapFirst).toBe(true);
  await page.reload();

  await expect.poll(isNapFirst).toBe(true);
});
