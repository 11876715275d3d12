import {createElement, getElement} from './elements.js';

function fillGuest({name, address}) {
  getElement('guestName').value = name;
  getElement('guestEmail').value = address;
}

/** Fills in the first recipient of the mail that proposed the times, and offers the others. */
export function offerInvitees(invitees) {
  if (invitees.length > 0) {
    fillGuest(invitees[0]);
  }
  if (invitees.length > 1) {
    getElement('invitees').replaceChildren(
      ...invitees.map(invitee =>
        createElement('button', {
          type: 'button',
          textContent: `I’m ${invitee.name || invitee.address}`,
          onclick: () => fillGuest(invitee),
        }),
      ),
    );
  }
}

/** Shows each error beside its field. Returns whether any field has one. */
export function showFieldErrors(form, fieldErrors = {}) {
  const fields = [...form.querySelectorAll('[name]')];
  for (const field of fields) {
    field.setAttribute('aria-invalid', field.name in fieldErrors);
    getElement(`${field.name}-error`).textContent =
      fieldErrors[field.name] ?? '';
  }
  const firstInvalidField = fields.find(({name}) => name in fieldErrors);
  firstInvalidField?.focus();
  return Boolean(firstInvalidField);
}
