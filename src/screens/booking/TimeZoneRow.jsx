import {useState} from 'react';
import {getZoneCity} from '@firmpost/common/timeZones';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import QueryContent from '../../components/ui/QueryContent';
import RadioRow from '../../components/ui/RadioRow';
import Row from '../../components/ui/Row';
import {ROW_INSET} from '../../components/ui/RowGroup';
import Sheet from '../../components/ui/Sheet';
import TextField from '../../components/ui/TextField';
import {usePlatform} from '../../context/PlatformContext';
import {useTimeZones} from '../../hooks/useBooking';
import {useDisclosure} from '../../hooks/useDisclosure';

const SUGGESTED_CITIES = [
  'Los Angeles',
  'Chicago',
  'New York',
  'London',
  'Berlin',
  'Sydney',
];
const MAX_RESULT_COUNT = 40;

export default function TimeZoneRow({value, onChange}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();

  function selectZone(timeZone) {
    onChange(timeZone);
    sheet.close();
  }

  return (
    <>
      <Row
        title={t('booking.timeZone.title')}
        value={getZoneCity(value)}
        onPress={sheet.open}
      />
      <Sheet {...sheet.modalProps} title={t('booking.timeZone.title')}>
        <ZoneSearch selectedCity={getZoneCity(value)} onSelect={selectZone} />
      </Sheet>
    </>
  );
}

function ZoneSearch({selectedCity, onSelect}) {
  const {t} = useTranslation();
  const deviceCity = getZoneCity(usePlatform().device.getLocale().timeZone);
  const query = useTimeZones();
  const [text, setText] = useState('');
  const searchText = text.trim().toLowerCase();
  const results = query.data?.filter(({id, city, name}) =>
    searchText
      ? `${city} ${name} ${id}`.toLowerCase().includes(searchText)
      : [selectedCity, deviceCity, ...SUGGESTED_CITIES].includes(city),
  );

  return (
    <>
      <TextField
        isLabelHidden
        autoCorrect={false}
        returnKeyType="search"
        label={t('booking.timeZone.search')}
        placeholder={t('booking.timeZone.search')}
        hint={results?.length === 0 && t('booking.timeZone.noResults')}
        value={text}
        onChangeText={setText}
      />
      <QueryContent query={query} errorTitle={t('booking.timeZone.loadError')}>
        {() =>
          results
            .slice(0, MAX_RESULT_COUNT)
            .map(({id, city, name}) => (
              <ZoneRow
                key={id}
                title={city}
                subtitle={name}
                isSelected={city === selectedCity}
                onPress={() => onSelect(id)}
              />
            ))
        }
      </QueryContent>
    </>
  );
}

const ZoneRow = styled(RadioRow)`
  margin: 0 -${ROW_INSET}px;
`;
