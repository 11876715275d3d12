import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOutbox, useOutboxActions} from '../../hooks/useOutbox';
import {showErrorToast} from '../../utils/toast';
import ConfirmDialog from '../ConfirmDialog';
import OptionSheet from '../ui/OptionSheet';
import RowGroup from '../ui/RowGroup';
import OutboxRow from './OutboxRow';

/** The messages that are still on the device: all of them, or the replies in `threadId`. */
export default function OutboxSection({threadId, isInset = false}) {
  const {t} = useTranslation();
  const commands = useOutbox().filter(
    ({payload}) => !threadId || payload.draft.threadId === threadId,
  );
  const {retrySend, editSend, discardSend} = useOutboxActions();
  const [selectedCommand, setSelectedCommand] = useState(null);
  const sheet = useDisclosure();
  const discardDialog = useDisclosure();

  function openSheet(command) {
    setSelectedCommand(command);
    sheet.open();
  }

  const options = [
    {
      icon: 'refresh',
      label: t('mail.outbox.retry'),
      onPress: () => retrySend(selectedCommand),
    },
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => editSend(selectedCommand).catch(showErrorToast),
    },
    {
      icon: 'trash-can-outline',
      label: t('mail.outbox.discard'),
      isDestructive: true,
      onPress: discardDialog.open,
    },
  ];

  return (
    <>
      {commands.length > 0 && (
        <Section $isInset={isInset}>
          <RowGroup title={t('mail.outbox.title')}>
            {commands.map(command => (
              <OutboxRow
                key={command.id}
                command={command}
                onPress={() => openSheet(command)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <OptionSheet
        {...sheet.modalProps}
        title={t('mail.outbox.sheetTitle')}
        options={options}
      />
      <ConfirmDialog
        {...discardDialog.modalProps}
        isDestructive
        title={t('mail.outbox.discardTitle')}
        message={t('mail.outbox.discardMessage')}
        confirmLabel={t('mail.outbox.confirmDiscard')}
        onDone={() => discardSend(selectedCommand).catch(showErrorToast)}
      />
    </>
  );
}

const Section = styled.View`
  margin: ${({theme, $isInset}) => ($isInset ? theme.spacing.md : 0)}px;
  margin-bottom: 0;
`;
