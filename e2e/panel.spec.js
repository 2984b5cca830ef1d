import { expect } from '@playwright/test';
import { test } from './support/phone';

test.use({ viewport: { width: 1000, height: 900 } });

test('the preview opens empty, and its panel loads samples and rings one', async ({
  page,
}) => {
  await page.goto('/dev/index.html');
  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('No alarms yet')).toBeVisible();

  await page.getByRole('button', { name: /sample alarms/ }).click();
  await expect(phone.getByText(/^Rings in/)).toBeVisible();
  await page.getByRole('button', { name: 'Jump to the next ring' }).click();

  await expect(phone.getByRole('button', { name: 'Stop' })).toBeVisible();
});
