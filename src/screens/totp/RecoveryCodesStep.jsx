import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import CopyButton from '../../components/CopyButton';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Notice from '../../components/ui/Notice';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {usePlatform} from '../../context/PlatformContext';
import {useProfile} from '../../hooks/useAccount';
import {getColor, getRadius, getSpacing} from '../../theme';
import {showErrorToast} from '../../utils/toast';

export default function RecoveryCodesStep({codes}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {share} = usePlatform();
  const {address} = useProfile().data.mailbox;
  const groupedCodes = codes.map(code => code.match(/.{5}/g).join('-'));
  const title = t('settings.totp.codes.shareTitle', {address});
  const message = [title, ...groupedCodes].join('\n');

  return (
    <Screen
      header={<Header title={t('settings.totp.codes.title')} />}
      footer={
        <Button
          label={t('settings.totp.codes.done')}
          onPress={navigation.goBack}
        />
      }>
      <Text variant="row" color="textSecondary">
        {t('settings.totp.codes.intro')}
      </Text>
      <Card gap="md">
        <Stack horizontal>
          <Stack fill>
            <Text role="heading" weight="semibold">
              {t('settings.totp.codes.heading')}
            </Text>
          </Stack>
          <CopyButton label={t('settings.totp.codes.copy')} text={message} />
        </Stack>
        <Stack horizontal wrap gap="sm">
          {groupedCodes.map(code => (
            <CodeTile key={code}>
              <Text
                selectable
                variant="detail"
                weight="semibold"
                align="center">
                {code}
              </Text>
            </CodeTile>
          ))}
        </Stack>
        <Button
          isCompact
          variant="secondary"
          icon="share-variant-outline"
          label={t('settings.totp.codes.share')}
          onPress={() =>
            share.shareText({title, message}).catch(showErrorToast)
          }
        />
      </Card>
      <Notice
        tone="warning"
        icon="eye-off-outline"
        message={t('settings.totp.codes.notice')}
      />
    </Screen>
  );
}

const CodeTile = styled.View`
  flex-grow: 1;
  flex-basis: 45%;
  padding: ${getSpacing('sm')} 0;
  border-radius: ${getRadius('tag')};
  background-color: ${getColor('surfaceMuted')};
`;
