import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestDevice, type DeviceOptions } from './testDevice';

// A failed `expect(element)` would print React's whole fiber tree, which takes seconds, and
// `waitFor` fails once for each poll.
function describeElement(this: { type: unknown; props: { children?: unknown } }) {
  const { children } = this.props;
  return `<${String(this.type)}>${typeof children === 'string' ? children : ''}`;
}

/** Launches the whole app. With a `user`, it resolves once the tabs are on screen. */
export async function renderApp(options: DeviceOptions = {}) {
  const device = await createTestDevice(options, async (dependencies) => {
    const { unmountAsync, UNSAFE_root } = render(<App dependencies={dependencies} />);
    Object.getPrototypeOf(UNSAFE_root).toJSON = describeElement;
    return unmountAsync;
  });
  if (options.user) await screen.findAllByRole('tab');
  return device;
}

/** Waits for the control, then presses it. Of several matches it takes the topmost, the last. */
export async function pressControl(role: string, name: string | RegExp) {
  await screen.findAllByRole(role, { name });
  // A list can remount or recycle the control during the await, and its press would then be lost.
  const control = screen.queryAllByRole(role, { name }).at(-1);
  if (control) fireEvent.press(control);
  else await pressControl(role, name);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressTab(name: string | RegExp) {
  return pressControl('tab', name);
}

/** Replaces the text of the field with this label. */
export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
