/** Presses a button on the page of development controls, in a tab of its own. */
export async function pressControl(app, name) {
  const tab = await app.page.context().newPage();
  await tab.goto(`${app.url}dev/`);
  const shownAgain = tab.waitForEvent('load');
  await tab.getByRole('button', { name }).click();
  await shownAgain;
  await tab.close();
}
