import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { CONTROL_ROLES } from './controlRoles';
import { flushUpdates } from './timers';

type Queries = ReturnType<typeof within>;
type HostElement = ReturnType<Queries['getByRole']>;

const CONTROL_ROLE_PATTERN = new RegExp(`^(${CONTROL_ROLES.join('|')})$`);

/** Returns queries on the open dialog if there is one, else on the whole screen. */
function queryActiveLayer(): Queries {
  return within(screen.UNSAFE_queryByType(Modal) ?? screen.UNSAFE_root);
}

/** Returns the control that voice control would find as `name`, or null. Throws on a duplicate. */
export function queryControl(name: string): HostElement | null {
  // The `name` option of a role query also matches any text inside the control.
  const controls = queryActiveLayer()
    .queryAllByLabelText(name, { normalizer: (label) => label })
    .filter(({ props }) => CONTROL_ROLE_PATTERN.test(props.role ?? props.accessibilityRole));
  if (controls.length > 1) throw new Error(`${controls.length} controls are named "${name}"`);
  return controls[0] ?? null;
}

function listControlNames(): string[] {
  return queryActiveLayer()
    .queryAllByRole(CONTROL_ROLE_PATTERN)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export async function findControl(name: string): Promise<HostElement> {
  return waitFor(
    () => {
      const control = queryControl(name);
      if (!control) throw new Error(`No control is named "${name}"`);
      return control;
    },
    {
      onTimeout: (error) => new Error(`${error.message}. Found: ${listControlNames().join(', ')}`),
    },
  );
}

export async function pressControl(name: string): Promise<void> {
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(await findControl(name));
  await flushUpdates();
}

/** Replaces the text of the field named `label` in one edit, as dictation does. */
export async function typeText(label: string, text: string): Promise<void> {
  const field = await waitFor(() => queryActiveLayer().getByLabelText(label));
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
  await flushUpdates();
}

export async function pressControls(...names: string[]): Promise<void> {
  for (const name of names) await pressControl(name);
}

export async function readHint(controlName: string): Promise<string> {
  return (await findControl(controlName)).props.accessibilityHint;
}
