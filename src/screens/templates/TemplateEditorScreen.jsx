import {templateSchema} from '@firmpost/common/schemas/templates';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import EditorToolbar from '../../components/editor/EditorToolbar';
import FormatButtons from '../../components/editor/FormatButtons';
import RichTextField from '../../components/editor/RichTextField';
import EditorScreen from '../../components/EditorScreen';
import FieldError from '../../components/ui/FieldError';
import Notice from '../../components/ui/Notice';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import TextField from '../../components/ui/TextField';
import {useEditor} from '../../hooks/useEditor';
import {useForm} from '../../hooks/useForm';
import {useNextField} from '../../hooks/useNextField';
import {useDeleteTemplate, useSaveTemplate} from '../../hooks/useTemplates';
import {getColor, getRadius} from '../../theme';
import {showToast} from '../../utils/toast';

/** Edits `route.params.template`, or creates one when it has no `id`. */
export default function TemplateEditorScreen({navigation, route}) {
  const {t} = useTranslation();
  const {
    id,
    name = '',
    subject = '',
    bodyHtml = '',
  } = route.params.template ?? {};
  const editor = useEditor();
  const [subjectRef, nextToSubject] = useNextField();
  const saveTemplate = useSaveTemplate();
  const deleteTemplate = useDeleteTemplate();
  const form = useForm({
    initialValues: {name, subject, bodyHtml},
    schema: templateSchema,
    async onSubmit(values) {
      await saveTemplate.mutateAsync({...values, id});
      showToast(t('templates.saved'));
      navigation.popTo('Templates', {tab: 'mine'});
    },
  });

  return (
    <EditorScreen
      form={form}
      title={t(id ? 'templates.edit' : 'templates.new')}
      deletion={
        id && {
          textKey: 'templates.delete',
          onDelete: () => deleteTemplate.mutateAsync(id),
        }
      }
      footer={
        <EditorToolbar>
          <FormatButtons editor={editor} />
        </EditorToolbar>
      }>
      <TextField
        autoFocus={name === ''}
        label={t('templates.name')}
        placeholder={t('templates.namePlaceholder')}
        {...nextToSubject}
        {...form.getTextFieldProps('name')}
      />
      <TextField
        label={t('mail.fields.subject')}
        ref={subjectRef}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={editor.focusEditor}
        {...form.getTextFieldProps('subject')}
      />
      <Stack gap="sm">
        <Text aria-hidden variant="detail" weight="semibold">
          {t('compose.body')}
        </Text>
        <EditorFrame>
          <RichTextField
            editor={editor}
            label={t('compose.body')}
            minHeight={160}
            placeholder={t('templates.bodyPlaceholder')}
            initialHtml={bodyHtml}
            onChangeHtml={html => form.setFieldValue('bodyHtml', html)}
          />
        </EditorFrame>
        <FieldError message={form.getFieldError('bodyHtml')} />
      </Stack>
      <Notice
        tone="info"
        icon="code-braces"
        message={t('templates.placeholderHint')}
      />
    </EditorScreen>
  );
}

const EditorFrame = styled.View`
  padding: 14px;
  border-radius: ${getRadius('control')};
  border-width: 1px;
  border-color: ${getColor('borderStrong')};
  background-color: ${getColor('surface')};
`;
