import {fireEvent, screen} from '@testing-library/react-native';

/** Waits until the control is on screen and enabled, then presses it. Its work may wait on a dialog, so it is not awaited. */
export const press = async (name: string | RegExp, role = 'button') =>
  void fireEvent.press(await screen.findByRole(role, {name, disabled: false}));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
