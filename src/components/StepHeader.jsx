import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useDisclosure} from '../hooks/useDisclosure';
import {getSpacing} from '../theme';
import SignOutDialog from './SignOutDialog';
import HeaderButton from './ui/HeaderButton';
import PatternedHeader from './ui/PatternedHeader';
import Stack from './ui/Stack';
import Text from './ui/Text';

const STEPS = [1, 2, 3];

/** The header of a setup screen. Where there is no step to go back to, it offers to sign out. */
export default function StepHeader({step, title, subtitle}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const signOutDialog = useDisclosure();

  return (
    <PatternedHeader>
      <Stack horizontal gap="md">
        {navigation.canGoBack() ? (
          <HeaderButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <HeaderButton
            icon="logout"
            label={t('auth.signOut.action')}
            onPress={signOutDialog.open}
          />
        )}
        {Boolean(step) && <Progress step={step} />}
      </Stack>
      <Stack>
        <Text role="heading" variant="title" color="onHeader">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Subtitle variant="row" color="onHeaderSecondary">
            {subtitle}
          </Subtitle>
        )}
        <SignOutDialog {...signOutDialog.modalProps} />
      </Stack>
    </PatternedHeader>
  );
}

function Progress({step}) {
  const {t} = useTranslation();
  return (
    <>
      <Stack horizontal fill gap="sm">
        {STEPS.map(number => (
          <Segment
            key={number}
            $color={number <= step ? 'accent' : 'headerField'}
          />
        ))}
      </Stack>
      <Text variant="caption" color="onHeader">
        {t('onboarding.step', {step, stepCount: STEPS.length})}
      </Text>
    </>
  );
}

const Subtitle = styled(Text)`
  margin: ${getSpacing('xs')} 0;
`;

const Segment = styled.View`
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;
