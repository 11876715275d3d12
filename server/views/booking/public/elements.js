export const getElement = id => document.getElementById(id);

export function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Marks the button in `container` whose value is `selectedValue` as pressed, and the others as not. */
export function markSelectedButton(container, selectedValue) {
  for (const button of container.querySelectorAll('button')) {
    button.setAttribute('aria-pressed', button.value === String(selectedValue));
  }
}
