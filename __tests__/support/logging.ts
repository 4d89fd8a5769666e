import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function answerConfirmation(title, buttonName) {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name: buttonName }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Adjusts the unset pain slider as a screen reader does: the first increment selects 0. */
export async function setPain(pain) {
  for (let value = 0; value <= pain; value++) {
    fireEvent(screen.getByLabelText('Pain'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

export async function readDiary(app) {
  return (await app.readStoredData()).diary;
}
