import { fillField, pressButton, screen, within } from '~test/render';

export async function saveAmount(amount: string) {
  await fillField('Amount', amount);
  await pressButton('Save');
}

export async function findBreakdownFigure(text: string) {
  return within(await screen.findByLabelText('Breakdown')).findByText(text);
}

/** Finds the breakdown sheet's row whose balance is `before` now. */
export function findBalanceChange(before: string) {
  return screen.findByRole('row', { name: before });
}
