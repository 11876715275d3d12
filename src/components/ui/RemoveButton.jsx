import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import IconButton from './IconButton';

/** Removes the item `name`. Its touch target overlaps the padding at the end of a Row. */
export default function RemoveButton({name, ...buttonProps}) {
  const {t} = useTranslation();
  return (
    <EndButton
      icon="close"
      size={20}
      label={t('common.removeItem', {name})}
      {...buttonProps}
    />
  );
}

const EndButton = styled(IconButton)`
  margin: -11px -10px;
`;
