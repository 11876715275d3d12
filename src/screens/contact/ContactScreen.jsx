import {useTranslation} from 'react-i18next';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import {useContactActivity} from '../../hooks/useContactActivity';
import ContactActivity from './ContactActivity';
import ContactCard from './ContactCard';

/** `route.params` is `{address, name}`. */
export default function ContactScreen({route}) {
  const {t} = useTranslation();
  const {address} = route.params;
  const query = useContactActivity(address);
  const name = [route.params.name, query.data?.name].find(
    text => text && text !== address,
  );

  return (
    <Screen layout="cards" header={<Header title={t('contact.title')} />}>
      <ContactCard address={address} name={name} />
      <QueryContent query={query} errorTitle={t('contact.loadError')}>
        {activity => <ContactActivity activity={activity} />}
      </QueryContent>
    </Screen>
  );
}
