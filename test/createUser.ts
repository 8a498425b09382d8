import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { PICKER_LABELS } from './fakes/fakePickers';

type Element = ReturnType<typeof screen.getByRole>;

/** An element, or the accessible name of exactly one control. */
type Target = Element | string | RegExp;

const CONTROL_ROLES = /^(button|tab|link|radio|checkbox|switch|menuitem)$/;

/** Runs pending promises, query notifications and the next animation frame. */
export async function flushUpdates() {
  await act(() => new Promise<void>((resolve) => setTimeout(resolve)));
  await act(() => new Promise<void>((resolve) => requestAnimationFrame(() => resolve())));
}

async function findControl(target: Target) {
  return typeof target === 'string' || target instanceof RegExp
    ? screen.findByRole(CONTROL_ROLES, { name: target })
    : target;
}

/** The actions of a student. Each one resolves after the app has reacted to it. */
export function createUser() {
  let pressCount = 0;

  async function press(target: Target) {
    const control = await findControl(target);
    pressCount += 1;
    // A native switch has no press handler.
    if (control.type.includes('Switch')) {
      await fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
    } else {
      await userEvent.press(control);
    }
    await flushUpdates();
  }

  async function longPress(target: Target) {
    pressCount += 1;
    await userEvent.longPress(await findControl(target));
    await flushUpdates();
  }

  /** Replaces the text of the input that has `label`. It does not count as a press. */
  async function typeText(label: string | RegExp, text: string) {
    const elements = await screen.findAllByLabelText(label);
    const inputs = elements.filter(({ type }) => type === 'TextInput');
    if (inputs.length !== 1) {
      throw new Error(`Expected 1 input with the label ${label}, found ${inputs.length}`);
    }
    await fireEvent.changeText(inputs[0]!, text);
    await flushUpdates();
  }

  /** Opens a picker, selects `value` (`YYYY-MM-DD` or `HH:mm`) and confirms it. It counts as three presses. */
  async function pickValue(target: Target, value: string) {
    await press(target);
    pressCount += 1;
    await typeText(PICKER_LABELS.value, value);
    await press(PICKER_LABELS.confirm);
  }

  /** Performs the accessibility action that has `actionLabel`, as a screen reader does in place of a swipe. */
  async function performAction(target: Target, actionLabel: string) {
    const control = await findControl(target);
    const actions: { name: string; label?: string }[] = control.props.accessibilityActions ?? [];
    const action = actions.find(({ label }) => label === actionLabel);
    if (action === undefined) {
      throw new Error(`No accessibility action has the label "${actionLabel}": ${JSON.stringify(actions)}`);
    }
    await fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
    await flushUpdates();
  }

  return { press, longPress, typeText, pickValue, performAction, getPressCount: () => pressCount };
}
