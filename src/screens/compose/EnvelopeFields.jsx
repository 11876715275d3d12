import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Input from '../../components/ui/Input';
import TextButton from '../../components/ui/TextButton';
import FieldLine, {FIELD_LINE_HEIGHT} from './FieldLine';
import FromField from './FromField';
import RecipientField from './RecipientField';

export default function EnvelopeFields({form, onSubjectSubmit}) {
  const {t} = useTranslation();
  const subjectRef = useRef(null);
  const {to, cc, bcc} = form.initialValues;
  const [showsCopyFields, setShowsCopyFields] = useState(
    cc.length + bcc.length > 0,
  );
  const {error: subjectError, ...subjectProps} =
    form.getTextFieldProps('subject');
  const focusSubject = () => subjectRef.current.focus();

  return (
    <>
      <FromField
        address={form.values.fromAddress}
        onChange={address => form.setFieldValue('fromAddress', address)}
      />
      <RecipientField
        form={form}
        field="to"
        autoFocus={to.length === 0}
        onSubmit={focusSubject}
        trailing={
          !showsCopyFields && (
            <CopyFieldsButton
              label={t('compose.showCopyFields')}
              onPress={() => setShowsCopyFields(true)}
            />
          )
        }
      />
      {showsCopyFields && (
        <RecipientField form={form} field="cc" onSubmit={focusSubject} />
      )}
      {showsCopyFields && (
        <RecipientField form={form} field="bcc" onSubmit={focusSubject} />
      )}
      <FieldLine label={t('mail.fields.subject')} error={subjectError}>
        <SubjectInput
          ref={subjectRef}
          label={t('mail.fields.subject')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={onSubjectSubmit}
          {...subjectProps}
        />
      </FieldLine>
    </>
  );
}

const CopyFieldsButton = styled(TextButton)`
  min-height: ${FIELD_LINE_HEIGHT}px;
`;

const SubjectInput = styled(Input)`
  min-height: ${FIELD_LINE_HEIGHT}px;
  font-weight: 600;
`;
