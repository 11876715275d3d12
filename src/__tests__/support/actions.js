import {fireEvent, screen} from '@testing-library/react-native';

/** Presses the control labeled `name` once it appears. Of several, the last is the one in an open dialog. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, {name});
  fireEvent.press(controls.at(-1));
}

/** Replaces the text of each field in `textsByLabel`. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const fields = await screen.findAllByLabelText(label);
    fireEvent.changeText(fields.at(-1), text);
  }
}
