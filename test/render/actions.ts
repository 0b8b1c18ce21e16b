import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for an enabled control with this role and accessible name, then presses it. */
export async function pressControl(role: string, name: Name): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

/** Waits for the text input with this label, then replaces its text. It sends no blur event. */
export async function fillField(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}
