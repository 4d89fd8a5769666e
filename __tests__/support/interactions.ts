import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

function flushPromises() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** Presses the control with that accessible name, and completes the promises that the press starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

/** On iOS a tab is a button, and it follows any button of the screen that has the same text. */
export async function selectTab(name) {
  const controls = await screen.findAllByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
  fireEvent.press(controls.at(-1));
  await flushPromises();
}

/** Presses a button of the dialog titled `title`, where the screen below has a button of the same name. */
export async function answerConfirmation(title, buttonName) {
  fireEvent.press(within(screen.getByLabelText(title)).getByRole('button', { name: buttonName }));
  await flushPromises();
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

/** Sets the `DateField` labelled `label` to `YYYY-MM-DD`. */
export async function enterDate(app, label, date) {
  await pressControl(new RegExp(`^${label}:`));
  await app.pickDate(date);
}

/** Adjusts the unset pain slider as a screen reader does: the first increment selects 0. */
export async function setPain(pain) {
  for (let value = 0; value <= pain; value++) {
    const slider = await screen.findByRole('adjustable', { name: 'Pain' });
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await flushPromises();
  }
}
