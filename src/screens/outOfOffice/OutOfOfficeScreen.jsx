import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EditorScreen from '../../components/EditorScreen';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import TextField from '../../components/ui/TextField';
import {useDeleteOutOfOffice, useOutOfOffice} from '../../hooks/useOutOfOffice';
import DayRows from './DayRows';
import {useOutOfOfficeForm} from './useOutOfOfficeForm';

export default function OutOfOfficeScreen() {
  const {t} = useTranslation();
  const query = useOutOfOffice();
  if (query.data) {
    return <OutOfOfficeEditor period={query.data} />;
  }
  return (
    <Screen header={<Header title={t('outOfOffice.title')} />}>
      <QueryContent query={query} errorTitle={t('outOfOffice.loadError')} />
    </Screen>
  );
}

function OutOfOfficeEditor({period}) {
  const {t} = useTranslation();
  const {form, changeDay} = useOutOfOfficeForm(period);
  const deletePeriod = useDeleteOutOfOffice();
  // The delete button's dialog must outlive the period, since it closes the screen.
  const [isSaved] = useState(period.enabled);
  const deletion = {
    textKey: 'outOfOffice.delete',
    onDelete: deletePeriod.mutateAsync,
  };

  return (
    <EditorScreen
      form={form}
      title={t('outOfOffice.title')}
      deletion={isSaved ? deletion : undefined}>
      <Text variant="row" color="textSecondary">
        {t('outOfOffice.intro')}
      </Text>
      <DayRows form={form} onChangeDay={changeDay} />
      <TextField
        multiline
        label={t('outOfOffice.message')}
        hint={t('outOfOffice.messageHint')}
        {...form.getTextFieldProps('message')}
      />
    </EditorScreen>
  );
}
