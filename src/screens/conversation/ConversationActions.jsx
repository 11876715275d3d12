import {useTranslation} from 'react-i18next';
import HeaderButton from '../../components/ui/HeaderButton';
import OptionSheet from '../../components/ui/OptionSheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {THREAD_ACTIONS, getAvailableActions} from '../../utils/threadActions';
import BlockSenderDialog from './BlockSenderDialog';

export default function ConversationActions({
  thread,
  conversation,
  folder,
  onAction,
}) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const blockDialog = useDisclosure();
  const {move, remove, star, report} = getAvailableActions(folder, [
    conversation,
  ]);
  const senderAddress = thread.messages.findLast(
    ({state}) => state === 'received',
  )?.fromAddress;

  const describeAction = name => ({
    icon: THREAD_ACTIONS[name].icon,
    label: t(`mail.actions.${name}`),
    onPress: () => onAction(name),
  });
  // "Not spam" has its own button in the spam notice.
  const headerActions = [folder !== 'spam' && move, remove].filter(Boolean);
  const options = ['markUnread', star, senderAddress && report]
    .filter(Boolean)
    .map(describeAction);
  if (senderAddress) {
    options.push({
      icon: 'account-cancel-outline',
      label: t('mail.block.action'),
      isDestructive: true,
      onPress: blockDialog.open,
    });
  }

  return (
    <>
      {headerActions.map(name => (
        <HeaderButton key={name} {...describeAction(name)} />
      ))}
      <HeaderButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.modalProps}
        title={t('mail.conversation.optionsTitle')}
        options={options}
      />
      <BlockSenderDialog {...blockDialog.modalProps} address={senderAddress} />
    </>
  );
}
