import styled from 'styled-components/native';
import {useContactSuggestions} from '../../hooks/useDrafts';
import {getColor, getRadius} from '../../theme';
import Avatar from '../ui/Avatar';
import Row from '../ui/Row';

const MAX_SUGGESTION_COUNT = 4;

export default function ContactSuggestions({
  text,
  excludedAddresses,
  onSelect,
  style,
}) {
  const contacts = useContactSuggestions(text)
    .filter(({address}) => !excludedAddresses.includes(address))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (contacts.length === 0) {
    return null;
  }
  return (
    <List style={style}>
      {contacts.map(contact => (
        <Row
          key={contact.address}
          leading={
            <Avatar address={contact.address} name={contact.name} size={36} />
          }
          title={contact.name || contact.address}
          subtitle={contact.name ? contact.address : undefined}
          lineCount={1}
          hasChevron={false}
          onPress={() => onSelect(contact)}
        />
      ))}
    </List>
  );
}

const List = styled.View`
  border-radius: ${getRadius('card')};
  background-color: ${getColor('background')};
`;
