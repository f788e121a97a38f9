import { expect, test } from './support/test.ts';

test.use({ community: { demo: true } });

test('a newcomer enters the demo, finds a livery in Today, sets an alert and gets it', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Als Mitglied' }).click();
  await page
    .getByRole('link', { name: 'Heute', exact: true })
    .or(page.getByRole('tab', { name: 'Heute' }))
    .first()
    .click();
  await page
    .getByTestId('sighting')
    .filter({ hasText: /1[34]:\d\d/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Alarm setzen' }).click();
  await page
    .getByRole('dialog')
    .getByText(/^\w{1,2}-\w+$/)
    .click();
  const registration = await page.getByRole('textbox', { name: 'Kennung' }).inputValue();
  await page.getByRole('button', { name: 'Alarm anlegen' }).click();

  await expect(page.getByText(new RegExp(`^(${registration}.*(Landet|Startet)|\\d Alarme)`))).toBeVisible();
  await page.goto('/alerts');
  await expect(page.getByTestId('alert').first()).toContainText(registration);
});
