import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for an enabled control, presses it and flushes the promises that the press starts. */
export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: Name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function fillField(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
