import {useState} from 'react';
import {MAX_ALIAS_COUNT} from '@firmpost/common/limits/writing';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import HeaderButton from '../../components/ui/HeaderButton';
import Notice from '../../components/ui/Notice';
import QueryContent from '../../components/ui/QueryContent';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Sheet from '../../components/ui/Sheet';
import {useAliases, useDeleteAlias} from '../../hooks/useAliases';
import {useDisclosure} from '../../hooks/useDisclosure';
import {showToast} from '../../utils/toast';
import AliasForm from './AliasForm';
import AliasRow from './AliasRow';

export default function AliasesScreen() {
  const {t} = useTranslation();
  const query = useAliases();
  const deleteAlias = useDeleteAlias();
  const formSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const [aliasToDelete, setAliasToDelete] = useState(null);
  const isAtLimit = query.data?.length >= MAX_ALIAS_COUNT;
  const createAction = {label: t('aliases.new'), onPress: formSheet.open};

  function confirmDeletion(alias) {
    setAliasToDelete(alias);
    deleteDialog.open();
  }

  function renderAliases(aliases) {
    if (aliases.length === 0) {
      return (
        <EmptyState
          icon="at"
          title={t('aliases.emptyTitle')}
          message={t('aliases.emptyMessage')}
          action={createAction}
        />
      );
    }
    return (
      <>
        <RowGroup
          hasIcons={false}
          title={t('aliases.count', {
            count: aliases.length,
            limit: MAX_ALIAS_COUNT,
          })}>
          {aliases.map(alias => (
            <AliasRow
              key={alias.id}
              alias={alias}
              onDelete={() => confirmDeletion(alias)}
            />
          ))}
        </RowGroup>
        <Notice
          tone="info"
          icon="incognito"
          message={t(isAtLimit ? 'aliases.atLimit' : 'aliases.hint')}
        />
      </>
    );
  }

  return (
    <Screen
      layout="cards"
      header={
        <Header
          title={t('aliases.title')}
          actions={
            <HeaderButton icon="plus" disabled={isAtLimit} {...createAction} />
          }
        />
      }>
      <QueryContent query={query} errorTitle={t('aliases.loadError')}>
        {renderAliases}
      </QueryContent>
      <Sheet {...formSheet.modalProps} title={t('aliases.new')}>
        <AliasForm onCreated={formSheet.close} />
      </Sheet>
      <ConfirmDialog
        {...deleteDialog.modalProps}
        isDestructive
        title={t('aliases.delete.title')}
        message={t('aliases.delete.message', {address: aliasToDelete?.address})}
        confirmLabel={t('common.delete')}
        action={() => deleteAlias.mutateAsync(aliasToDelete.id)}
        onDone={() => showToast(t('aliases.delete.done'))}
      />
    </Screen>
  );
}
