import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

/** For a confirmation whose button has the same name as the one that opened it. */
export async function pressLastButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)!));
}
