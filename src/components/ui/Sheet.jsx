import {ScrollView} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {getColor, getRadius, getSpacing} from '../../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Stack from './Stack';
import Text from './Text';

// Rows at the small inset have padding of their own, and the title lines up with their content.
const TITLE_INSETS = {sm: 20, lg: 16};

/** A bottom sheet whose content scrolls. `inset` is the spacing `lg`, or `sm` for rows. */
export default function Sheet({
  isVisible,
  title,
  inset = 'lg',
  onClose,
  onHidden,
  children,
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const contentStyle = {
    paddingHorizontal: theme.spacing[inset],
    paddingBottom: insets.bottom + theme.spacing.md,
  };

  return (
    <Overlay
      isVisible={isVisible}
      position="bottom"
      onClose={onClose}
      onHidden={onHidden}>
      <Panel $topInset={insets.top}>
        <TitleBar horizontal $leftInset={TITLE_INSETS[inset]}>
          <Title fill role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Title>
          <IconButton
            icon="close"
            label={t('common.dismiss')}
            onPress={onClose}
          />
        </TitleBar>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </Panel>
    </Overlay>
  );
}

const Panel = styled.View`
  flex-shrink: 1;
  margin-top: ${({theme, $topInset}) => $topInset + theme.spacing.lg}px;
  border-top-left-radius: ${getRadius('sheet')};
  border-top-right-radius: ${getRadius('sheet')};
  background-color: ${getColor('surface')};
`;

const TitleBar = styled(Stack)`
  padding: ${getSpacing('md')} ${getSpacing('sm')} ${getSpacing('xs')}
    ${({$leftInset}) => $leftInset}px;
`;

const Title = styled(Text)`
  margin: ${getSpacing('sm')} 0;
`;
