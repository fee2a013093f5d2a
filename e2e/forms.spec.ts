import { expect, openFromMenu, shown, signIn, test } from './fixtures';

test("the browser's Back button asks before typed text is lost", async ({ page, owner }) => {
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const email = page.getByRole('textbox', { name: 'Email' });
  await signIn(page, owner);
  await openFromMenu(page, 'Members');
  await button('Invite member').click();
  await email.fill('half@exa');

  for (let attempt = 0; attempt < 2; attempt++) {
    await page.evaluate(() => history.back());
    await button('Keep editing').click();
    await expect(page).toHaveURL('/members/create');
    await expect(email).toHaveValue('half@exa');
  }

  await page.evaluate(() => history.back());
  await button('Discard').click();
  await expect(shown(page, 'Owner (you)')).toBeVisible();
  await expect(page).toHaveURL('/members');
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL('/more');
  await expect(button('Members')).toBeVisible();
});
