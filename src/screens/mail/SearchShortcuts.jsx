import {ScrollView} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';

const SHORTCUTS = [
  {name: 'from', icon: 'account-arrow-left-outline', text: 'from:'},
  {name: 'to', icon: 'account-arrow-right-outline', text: 'to:'},
  {name: 'attachment', icon: 'paperclip', text: 'has:attachment '},
  {name: 'unread', icon: 'email-outline', text: 'is:unread '},
];

/** Teaches the search operators: a tap puts one in the search field. */
export default function SearchShortcuts({onSelect}) {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <ScrollView
      contentContainerStyle={{padding: theme.spacing.md}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled">
      <RowGroup title={t('mail.search.shortcutsTitle')}>
        {SHORTCUTS.map(({name, icon, text}) => (
          <Row
            key={name}
            icon={icon}
            title={t(`mail.search.shortcuts.${name}.title`)}
            subtitle={t(`mail.search.shortcuts.${name}.example`)}
            hasChevron={false}
            onPress={() => onSelect(text)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}
