import {encode} from 'html-entities';
import {extractText} from './html';

export const FIRST_NAME_PLACEHOLDER = '{first name}';

const PLACEHOLDER_PATTERN = /\{([a-z][a-z ]{0,30})\}/gi;

/** `values` is a Map from placeholder names to text. Placeholders with no value stay as they are. */
export function fillPlaceholders({subject, bodyHtml}, values) {
  const fillText = (text, escapeValue) =>
    text.replace(
      PLACEHOLDER_PATTERN,
      (placeholder, name) =>
        escapeValue(values.get(name.toLowerCase())) || placeholder,
    );
  return {
    subject: fillText(subject, value => value),
    bodyHtml: fillText(bodyHtml, encode),
  };
}

export function findPlaceholders({subject, bodyHtml}) {
  return [
    ...new Set(
      `${subject} ${extractText(bodyHtml)}`.match(PLACEHOLDER_PATTERN),
    ),
  ];
}

/** Turns the greeting's `filledName` back into its placeholder, for when the recipient changes. */
export function restoreNamePlaceholder(bodyHtml, filledName) {
  return filledName
    ? bodyHtml.replace(encode(filledName), FIRST_NAME_PLACEHOLDER)
    : bodyHtml;
}
