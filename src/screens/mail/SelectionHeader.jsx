import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import HeaderButton from '../../components/ui/HeaderButton';
import RootHeader from '../../components/ui/RootHeader';
import Stack from '../../components/ui/Stack';
import {THREAD_ACTIONS, getAvailableActions} from '../../utils/threadActions';

export default function SelectionHeader({folder, selection, onAction}) {
  const {t} = useTranslation();
  const {conversations} = selection;
  const actionNames = Object.values(
    getAvailableActions(folder, conversations),
  ).filter(Boolean);

  return (
    <RootHeader
      title={t('mail.selection.title', {count: conversations.length})}
      subtitle={t('mail.selection.hint')}
      actions={
        <>
          <HeaderButton
            icon="checkbox-multiple-marked-outline"
            label={t('mail.selection.selectAll')}
            onPress={selection.selectAll}
          />
          <HeaderButton
            icon="close"
            label={t('mail.selection.clear')}
            onPress={selection.clearSelection}
          />
        </>
      }>
      <Stack horizontal gap="sm">
        {actionNames.map(name => (
          <ActionButton
            key={name}
            icon={THREAD_ACTIONS[name].icon}
            label={t(`mail.actions.${name}`)}
            onPress={() => onAction(name, conversations)}
          />
        ))}
      </Stack>
    </RootHeader>
  );
}

const ActionButton = styled(HeaderButton)`
  flex-grow: 1;
`;
