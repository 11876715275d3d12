import {useTranslation} from 'react-i18next';
import SignaturePreview from '../../components/signature/SignaturePreview';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import HeaderButton from '../../components/ui/HeaderButton';
import Icon from '../../components/ui/Icon';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import Tag from '../../components/ui/Tag';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useSignatures} from '../../hooks/useSignatures';

export default function SignaturesScreen({navigation}) {
  const {t} = useTranslation();
  const query = useSignatures();
  const openDesigner = signature =>
    navigation.navigate('SignatureDesigner', {signature});
  const createAction = {
    label: t('signatures.new'),
    onPress: () => openDesigner({isDefault: query.data?.length === 0}),
  };

  return (
    <Screen
      layout="cards"
      header={
        <Header
          title={t('signatures.title')}
          actions={<HeaderButton icon="plus" {...createAction} />}
        />
      }>
      <QueryContent query={query} errorTitle={t('signatures.loadError')}>
        {signatures =>
          signatures.length === 0 ? (
            <EmptyState
              icon="draw-pen"
              title={t('signatures.emptyTitle')}
              message={t('signatures.emptyMessage')}
              action={createAction}
            />
          ) : (
            signatures.map(signature => (
              <SignatureCard
                key={signature.id}
                signature={signature}
                onPress={() => openDesigner(signature)}
              />
            ))
          )
        }
      </QueryContent>
    </Screen>
  );
}

function SignatureCard({signature, onPress}) {
  const {t} = useTranslation();
  const layoutName = t(`signatures.layouts.${signature.layout}`);
  return (
    <Touchable
      label={t('signatures.editLabel', {
        layout: layoutName,
        name: signature.name,
      })}
      onPress={onPress}>
      <Card gap="md">
        <Stack horizontal gap="sm">
          <Stack fill>
            <Text variant="caption" weight="semibold" color="textSecondary">
              {layoutName}
            </Text>
          </Stack>
          {signature.isDefault && (
            <Tag tone="success" label={t('signatures.default')} />
          )}
          <Icon name="chevron-right" color="textSecondary" />
        </Stack>
        <SignaturePreview signature={signature} />
      </Card>
    </Touchable>
  );
}
