import { button } from './browser.js';

/** Taps in and saves one hole, from each player's strokes by name. */
export async function tapHole(page, number, strokesByName) {
  await page.getByRole('heading', { name: `Hole ${number}`, exact: true }).waitFor();
  for (const [name, strokes] of Object.entries(strokesByName)) {
    await page.getByRole('radio', { name: `${name}, strokes ${strokes}`, exact: true }).click();
  }
  await button(page, `Save hole ${number}`).click();
}
