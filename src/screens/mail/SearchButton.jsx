import {useTranslation} from 'react-i18next';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import SearchPill from './SearchPill';

export default function SearchButton({onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable label={t('mail.search.placeholder')} onPress={onPress}>
      <SearchPill>
        <Text color="onHeaderSecondary">{t('mail.search.placeholder')}</Text>
      </SearchPill>
    </Touchable>
  );
}
