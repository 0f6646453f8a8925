import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { Modal } from 'react-native';

import { waitWithListenerRestarts } from '@/dev/emulators/listener-recovery';

import { restartListeners } from './firestore-connection';

type TextMatch = string | RegExp;
type Role =
  'button' | 'tab' | 'radio' | 'checkbox' | 'switch' | 'heading' | 'alert' | 'progressbar';
type RoleState = { disabled?: boolean; busy?: boolean; checked?: boolean; selected?: boolean };

function getTextContent(node): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the visible texts inside `element`, or on the whole screen, in order. */
export function getTexts(element = screen.UNSAFE_root) {
  return within(element).queryAllByText(/./).map(getTextContent);
}

/** `waitFor`, whose error lists the visible texts instead of the element tree. */
export function waitForScreen<T>(getValue: () => T) {
  return waitWithListenerRestarts(waitFor(getValue), restartListeners).catch((error) => {
    const [summary] = error.message.split(/\n\n\S*</);
    const message = `${summary}\n\nVisible texts: ${getTexts().join(' | ')}`;
    throw Object.assign(new Error(message), {
      stack: error.stack?.replace(error.message, () => message),
    });
  });
}

async function findElement<T>(description: string, queryElements: () => T[]): Promise<T> {
  await waitForScreen(() => {
    if (queryElements().length === 0) throw new Error(`found no ${description}`);
  });
  // `waitFor` resolves one macrotask after its match, and a render can replace the element.
  return queryElements()[0] ?? findElement(description, queryElements);
}

/** Resolves to the first visible match. */
export function findText(text: TextMatch) {
  return findElement(`text "${text}"`, () => screen.queryAllByText(text));
}

/** Resolves to the first visible match. `name` matches the label or any one text inside. */
export function findRole(role: Role, name: TextMatch, state: RoleState = {}) {
  return findElement(`${role} "${name}" in state ${JSON.stringify(state)}`, () =>
    screen.queryAllByRole(role, { name, ...state }),
  );
}

export function waitForTextRemoval(text: TextMatch) {
  return waitForScreen(() => {
    if (screen.queryAllByText(text).length > 0) throw new Error(`text "${text}" is still visible`);
  });
}

/** An open modal takes all touches. */
function getTopLayer() {
  return within(screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.UNSAFE_root);
}

/** Waits for one enabled control with `name`, and presses it. */
export async function pressControl(name: TextMatch, role: Role = 'button') {
  const options = { name, disabled: false };
  await findElement(`enabled ${role} "${name}"`, () => getTopLayer().queryAllByRole(role, options));
  fireEvent.press(getTopLayer().getByRole(role, options));
}

/** Waits for the input with `label`, and replaces its text. */
export async function enterText(label: TextMatch, text: string) {
  await findElement(`input "${label}"`, () => getTopLayer().queryAllByLabelText(label));
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
}

/** Follows a link while the app runs. */
export function openRoute(href: Href) {
  act(() => router.navigate(href));
}
