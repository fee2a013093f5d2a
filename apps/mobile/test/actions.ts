import { fireEvent, screen } from '@testing-library/react-native';
import { passTime } from './app';

export async function press(name: string | RegExp, role = 'button') {
  // A sheet's button comes after the one that opened it.
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1)!);
  await passTime();
}

export async function fill(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) fireEvent.changeText(await screen.findByLabelText(label), text);
  await passTime();
}
