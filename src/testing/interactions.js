import { act, fireEvent, screen } from '@testing-library/react-native';

/** Advances the fake timers by `durationMs` and applies the updates that follow. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the control with the accessible `name` and presses it. */
export async function pressButton(name, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Waits for the field with the accessible `label` and replaces its value with `text`. */
export async function enterText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

/** Merges `changes` into the state of the fake `device` and applies the updates that follow. */
export function updateDevice(device, changes) {
  return act(async () => device.update(changes));
}
