import { fireEvent, screen, within } from '@testing-library/react-native';

/** Presses a control, then completes the commit or the transition that it starts. */
export async function pressControl(app, name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await app.advanceTime(1000);
}

export async function answerConfirmation(app, title, buttonName) {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name: buttonName }));
  await app.advanceTime(1000);
}

export async function enterText(app, label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await app.advanceTime();
}

/** Adjusts the unset pain slider as a screen reader does: the first increment selects 0. */
export async function setPain(app, pain) {
  for (let value = 0; value <= pain; value++) {
    fireEvent(screen.getByLabelText('Pain'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await app.advanceTime();
  }
}

export async function readDiary(app) {
  return (await app.readStoredData()).diary;
}
