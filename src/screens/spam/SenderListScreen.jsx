import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import HeaderButton from '../../components/ui/HeaderButton';
import QueryContent from '../../components/ui/QueryContent';
import RemoveButton from '../../components/ui/RemoveButton';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Sheet from '../../components/ui/Sheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {
  useAddSenderRule,
  useDeleteSenderRule,
  useSenderRules,
} from '../../hooks/useSpam';
import {showErrorToast, showToast} from '../../utils/toast';
import SenderForm from './SenderForm';
import {SENDER_LIST_ICONS} from './senderListIcons';

/** `route.params.list` is `blocked` or `allowed`. */
export default function SenderListScreen({route}) {
  const {t} = useTranslation();
  const {list} = route.params;
  const query = useSenderRules(list);
  const addRule = useAddSenderRule(list);
  const deleteRule = useDeleteSenderRule(list);
  const sheet = useDisclosure();
  const addAction = {label: t(`spam.${list}.add`), onPress: sheet.open};

  async function addSender({address}) {
    await addRule.mutateAsync(address);
    sheet.close();
    showToast(t(`spam.${list}.added`, {address}));
  }

  async function removeSender({id, address}) {
    await deleteRule.mutateAsync(id);
    const restoreSender = () =>
      addRule.mutateAsync(address).catch(showErrorToast);
    showToast(t('spam.removed', {address}), {
      action: {label: t('common.undo'), onPress: restoreSender},
    });
  }

  return (
    <Screen
      layout="cards"
      header={
        <Header
          title={t(`spam.${list}.title`)}
          actions={
            <HeaderButton
              icon="plus"
              label={t('common.add')}
              onPress={sheet.open}
            />
          }
        />
      }>
      <QueryContent query={query} errorTitle={t('spam.listLoadError')}>
        {rules =>
          rules.length === 0 ? (
            <EmptyState
              icon={SENDER_LIST_ICONS[list]}
              title={t(`spam.${list}.emptyTitle`)}
              message={t(`spam.${list}.emptyMessage`)}
              action={addAction}
            />
          ) : (
            <RowGroup hasIcons={false} title={t(`spam.${list}.description`)}>
              {rules.map(rule => (
                <Row
                  key={rule.id}
                  title={rule.address}
                  lineCount={3}
                  trailing={
                    <RemoveButton
                      name={rule.address}
                      onPress={() => removeSender(rule).catch(showErrorToast)}
                    />
                  }
                />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
      <Sheet {...sheet.modalProps} title={addAction.label}>
        <SenderForm
          submitLabel={t(`spam.${list}.submit`)}
          onSubmit={addSender}
        />
      </Sheet>
    </Screen>
  );
}
