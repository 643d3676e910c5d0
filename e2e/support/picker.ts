/** Opens the chip with this title, and picks one of its options or dates. */
export async function choose(page, title, option) {
  await page.getByRole('button', { name: `${title}: ` }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}
