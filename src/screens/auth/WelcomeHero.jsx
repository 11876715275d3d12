import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import Logo from '../../components/Logo';
import PatternedHeader from '../../components/ui/PatternedHeader';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {getSpacing} from '../../theme';

// Below this height the headline would push the sign-in form off the screen.
const MIN_FULL_HEIGHT = 740;

export default function WelcomeHero() {
  const {t} = useTranslation();
  const isCompact = useSafeAreaFrame().height < MIN_FULL_HEIGHT;

  return (
    <Container>
      <Stack gap="xl">
        <Stack horizontal gap="md">
          <Logo size={48} />
          <Text role="heading" variant="title" color="onHeader">
            {t('auth.welcome.brand')}
          </Text>
        </Stack>
        {!isCompact && (
          <Text variant="display" color="onHeader">
            {t('auth.welcome.headline')}
          </Text>
        )}
      </Stack>
      <Text variant={isCompact ? 'detail' : 'body'} color="onHeaderSecondary">
        {t('auth.welcome.tagline')}
      </Text>
    </Container>
  );
}

const Container = styled(PatternedHeader)`
  flex-grow: 1;
  justify-content: center;
  padding-left: ${getSpacing('xl')};
  padding-right: ${getSpacing('xl')};
  padding-bottom: ${({theme}) => theme.radii.sheet + theme.spacing.lg}px;
  border-bottom-left-radius: 0;
  border-bottom-right-radius: 0;
`;
