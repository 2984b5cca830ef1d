import { expect } from '@playwright/test';
import { createAlarm } from '../test/createAlarm';
import { createAiffBytes } from '../test/createAudioBytes';
import { importFile } from './support/importFile';
import { openApp, tapButton, test } from './support/phone';

const createStereoAiff = durationSec =>
  createAiffBytes({
    durationSec,
    sampleRate: 44100,
    channelCount: 2,
    sampleSize: 3,
  });

const listSoundFiles = page =>
  page.evaluate(async () => {
    const root = await globalThis.navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('sounds')).keys());
  });

const getButton = (page, name) => page.getByRole('button', { name });

test('an AIFF file is imported, chosen for an alarm, renamed and deleted', async ({
  page,
}) => {
  await openApp(page, { alarms: [createAlarm({ label: 'Ferry' })] });
  await tapButton(page, 'Sounds');
  await importFile(page, 'Harbour bells.aiff', createStereoAiff(5));
  await expect(page.getByText('AIFF · 0:05')).toBeVisible();
  await tapButton(page, 'Back');

  await tapButton(page, /Ferry, Every day/);
  await tapButton(page, 'Sound, First Light');
  await page.getByRole('radio', { name: /^Harbour bells/ }).click();
  await tapButton(page, 'Back');
  await tapButton(page, 'Save');
  await getButton(page, 'New alarm').waitFor();
  await page.reload();

  await tapButton(page, 'Sounds');
  await tapButton(page, 'Options for Harbour bells');
  await tapButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Sound name' }).fill('Foghorn');
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('radio', { name: /^Foghorn, .*Used by 1 alarm$/ }),
  ).toBeVisible();
  expect(await listSoundFiles(page)).toHaveLength(1);

  await tapButton(page, 'Options for Foghorn');
  await tapButton(page, 'Delete');
  await expect(page.getByText(/^1 alarm uses it/)).toBeVisible();
  await tapButton(page, 'Delete');
  await expect.poll(() => listSoundFiles(page)).toEqual([]);
  await tapButton(page, 'Back');
  await tapButton(page, /Ferry, Every day/);
  await expect(getButton(page, 'Sound, First Light')).toBeVisible();
});

test('the browser plays an imported AIFF file to its end', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Sounds');
  await importFile(page, 'Gong.aif', createStereoAiff(3));

  await tapButton(page, 'Play Gong');

  await expect(getButton(page, 'Stop Gong')).toBeVisible();
  await expect(getButton(page, 'Play Gong')).toBeVisible();
  expect(await page.getByText('This sound couldn’t be played').count()).toBe(0);
});
