import { screen, within } from '@testing-library/react-native';

/** Waits for `text` in the balance card of Account detail. */
export async function findBalance(text: string): ReturnType<typeof screen.findByText> {
  return within(await screen.findByLabelText('Balances')).findByText(text);
}
