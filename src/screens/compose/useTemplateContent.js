import {useEffect, useEffectEvent, useRef} from 'react';
import {useProfile} from '../../hooks/useAccount';
import {getDisplayName} from '../../utils/conversations';
import {extractText} from '../../utils/html';
import {getFirstName} from '../../utils/names';
import {
  FIRST_NAME_PLACEHOLDER,
  fillPlaceholders,
  restoreNamePlaceholder,
} from '../../utils/placeholders';

/** Returns `insertTemplate`, and fills in placeholders as soon as their values are known. */
export function useTemplateContent(form, editor) {
  const {account, mailbox} = useProfile().data;
  const {to, subject, bodyHtml} = form.values;
  const filledNameRef = useRef('');
  const firstName = getFirstName(getDisplayName(form.values, to[0]));
  const placeholderValues = new Map([
    ['first name', firstName],
    ['my name', mailbox.displayName],
    ['my business', account.name],
  ]);

  function setContent(content) {
    if (content.bodyHtml.includes(FIRST_NAME_PLACEHOLDER)) {
      filledNameRef.current = firstName;
    }
    const filledContent = fillPlaceholders(content, placeholderValues);
    // In a child's effect, Formik's `setValues` would start from the previous render's values.
    form.setFieldValue('subject', filledContent.subject, false);
    form.setFieldValue('bodyHtml', filledContent.bodyHtml, false);
    if (filledContent.bodyHtml !== bodyHtml) {
      editor.setHtml(filledContent.bodyHtml);
    }
  }

  const fillCurrentContent = useEffectEvent(() =>
    setContent({
      subject,
      bodyHtml: restoreNamePlaceholder(bodyHtml, filledNameRef.current),
    }),
  );
  useEffect(() => fillCurrentContent(), [firstName]);

  return template =>
    setContent({
      subject: subject || template.subject,
      bodyHtml: (extractText(bodyHtml) ? bodyHtml : '') + template.bodyHtml,
    });
}
