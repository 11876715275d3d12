import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {getColor, getRadius, getSize, getSpacing} from '../../theme';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export default function QuoteToggle({isExpanded, onPress}) {
  const {t} = useTranslation();
  return (
    <TouchTarget
      label={
        isExpanded ? t('mail.message.hideQuoted') : t('mail.message.showQuoted')
      }
      onPress={onPress}>
      <Pill>
        <Icon
          name={isExpanded ? 'chevron-up' : 'dots-horizontal'}
          size={18}
          color="textSecondary"
        />
      </Pill>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  align-self: flex-start;
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  justify-content: center;
  margin: -${getSpacing('md')} 0;
`;

const Pill = styled.View`
  width: 36px;
  align-items: center;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('surfaceMuted')};
`;
