import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {getColor, getRadius, getSpacing} from '../../theme';
import HeaderButton from './HeaderButton';
import Text from './Text';

/** The compact header of a pushed screen. `children` replace the title. */
export default function Header({
  title,
  hasCloseButton = false,
  onBack,
  actions,
  children,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Container $topInset={insets.top}>
      <HeaderButton
        icon={hasCloseButton ? 'close' : 'arrow-left'}
        label={hasCloseButton ? t('common.close') : t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {children ?? (
        <Title
          role={title ? 'heading' : 'none'}
          variant="barTitle"
          color="onHeader"
          numberOfLines={1}>
          {title}
        </Title>
      )}
      {actions}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('sm')};
  padding: ${getSpacing('md')};
  padding-top: ${({theme, $topInset}) => $topInset + theme.spacing.xs}px;
  border-bottom-left-radius: ${getRadius('dialog')};
  border-bottom-right-radius: ${getRadius('dialog')};
  background-color: ${getColor('header')};
`;

const Title = styled(Text)`
  flex: 1;
  margin-left: ${getSpacing('xs')};
`;
