const TOAST_DURATION_MS = 4000;

let toastTimer;

function showToast(text, className) {
  const toast = Object.assign(document.querySelector('output'), {
    textContent: text,
    className,
  });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

/** String children become text nodes, and falsy ones are skipped. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

export function createCard(title, ...children) {
  return createElement(
    'section',
    {className: 'card'},
    createElement('h2', {}, title),
    ...children,
  );
}

export function createHint(text) {
  return createElement('span', {className: 'hint'}, text);
}

export function createField(label, control) {
  return createElement('label', {}, label, control);
}

export function createActions(...buttons) {
  return createElement('div', {className: 'actions'}, ...buttons);
}

/** The text that `runAction` resolves to, or its error, is shown in a toast. */
export function createButton(label, runAction, className = '') {
  const button = createElement('button', {type: 'button', className}, label);
  button.addEventListener('click', async () => {
    button.disabled = true;
    try {
      showToast((await runAction()) ?? '', '');
    } catch (error) {
      showToast(error.message, 'error');
    }
    button.disabled = false;
  });
  return button;
}
