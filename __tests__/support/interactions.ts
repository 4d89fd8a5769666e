import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with that accessible name, and completes the promises that the press starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await act(() => jest.advanceTimersByTimeAsync(0));
}
