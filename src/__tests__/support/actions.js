import {fireEvent, screen, waitFor} from '@testing-library/react-native';

/**
 * Waits until `queryElements` finds an element, and passes the last one to `fire`. Both happen in one
 * task, because an event on an element that a later render has replaced is ignored.
 */
function fireWhenFound(queryElements, fire, description) {
  return waitFor(
    () => {
      const element = queryElements().at(-1);
      if (!element) {
        throw new Error(`Unable to find ${description}`);
      }
      fire(element);
    },
    {onTimeout: appendScreenText},
  );
}

function appendScreenText(error) {
  const texts = screen
    .queryAllByText(/\w/)
    .map(element => element.props.children);
  error.message += `\nText on screen: ${texts.join(' | ')}`;
  return error;
}

/** Presses the control labeled `name` once it is enabled. Of several, the last is the one in an open dialog. */
export function pressControl(name, role = 'button') {
  return fireWhenFound(
    () => screen.queryAllByRole(role, {name, disabled: false, busy: false}),
    fireEvent.press,
    `an enabled ${role} named ${name}`,
  );
}

/** Fires `eventName` with `eventData` on the element labeled `label` once it appears. */
export function fireLabeledEvent(label, eventName, ...eventData) {
  return fireWhenFound(
    () => screen.queryAllByLabelText(label),
    element => fireEvent(element, eventName, ...eventData),
    `an element labeled ${label}`,
  );
}

/** Replaces the text of each field in `textsByLabel`. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireLabeledEvent(label, 'changeText', text);
  }
}
