import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import RowGroup from '../../components/ui/RowGroup';
import TextButton from '../../components/ui/TextButton';

const INITIAL_ROW_COUNT = 3;

/** The first rows of `items`, with a button for the rest. Without items it is left out. */
export default function ActivitySection({title, items, renderRow}) {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) {
    return null;
  }
  return (
    <RowGroup title={title}>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <TextButton
          label={t('contact.showMore', {count: items.length - rowCount})}
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </RowGroup>
  );
}
