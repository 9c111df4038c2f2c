import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Runs the timers that are due within `durationMs`, and the promises that they start. */
export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for an enabled control, presses it and flushes the promises that the press starts. */
export async function pressControl(role: 'button' | 'radio' | 'checkbox', name: Name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  fireEvent.press(control);
  await advanceTime(0);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function fillField(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  await advanceTime(0);
}
