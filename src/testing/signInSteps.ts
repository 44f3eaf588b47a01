import { fireEvent, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from './fakeServer';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function submitEmail(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send code');
}

export async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
}

export async function signInAs(user) {
  await submitEmail(user.email);
  await enterCode(SIGN_IN_CODE);
}

export function findHome() {
  return screen.findByText('Scan a machine');
}
