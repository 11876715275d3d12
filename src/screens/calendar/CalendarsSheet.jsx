import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import Avatar from '../../components/ui/Avatar';
import QueryContent from '../../components/ui/QueryContent';
import SectionTitle from '../../components/ui/SectionTitle';
import Sheet from '../../components/ui/Sheet';
import Stack from '../../components/ui/Stack';
import Switch from '../../components/ui/Switch';
import TextButton from '../../components/ui/TextButton';
import {useDeferredAction} from '../../components/ui/useDeferredAction';
import {useCalendars} from '../../hooks/useCalendar';
import {useCalendarPreferences} from '../../hooks/useCalendarPreferences';
import {getSpacing} from '../../theme';
import PersonLine from './PersonLine';
import SharingSection from './SharingSection';

export default function CalendarsSheet({isVisible, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useCalendars();
  const {deferAction, runDeferredAction} = useDeferredAction();

  function openTransfer() {
    deferAction(() =>
      navigation.navigate('CalendarTransfer', {calendarId: query.data[0].id}),
    );
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('calendar.layers.title')}
      onClose={onClose}
      onHidden={runDeferredAction}>
      <QueryContent query={query} errorTitle={t('calendar.layers.loadError')}>
        {calendars => (
          <Stack gap="sm">
            <Title>{t('calendar.layers.show')}</Title>
            {calendars.map(calendar => (
              <LayerLine key={calendar.id} calendar={calendar} />
            ))}
            <Title>{t('calendar.sharing.title')}</Title>
            <SharingSection calendarId={calendars[0].id} />
            <TextButton
              label={t('calendar.transfer.title')}
              onPress={openTransfer}
            />
          </Stack>
        )}
      </QueryContent>
    </Sheet>
  );
}

function LayerLine({
  calendar: {id, ownerName: name, ownerAddress, color, access},
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const {hiddenCalendarIds, setCalendarVisible} = useCalendarPreferences();
  return (
    <PersonLine
      leading={
        <Avatar
          address={ownerAddress}
          name={name}
          colors={theme.calendarColors[color]}
        />
      }
      name={name}
      detail={t(`calendar.layers.access.${access}`)}>
      <Switch
        label={t('calendar.layers.showLabel', {name})}
        value={!hiddenCalendarIds.includes(id)}
        onValueChange={isVisible => setCalendarVisible(id, isVisible)}
      />
    </PersonLine>
  );
}

const Title = styled(SectionTitle)`
  padding: ${getSpacing('xs')} 0 0;
`;
