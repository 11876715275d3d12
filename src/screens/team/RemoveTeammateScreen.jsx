import {mailboxRemovalSchema} from '@firmpost/common/schemas/mailboxes';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import Avatar from '../../components/ui/Avatar';
import EmailField from '../../components/ui/EmailField';
import RadioRow from '../../components/ui/RadioRow';
import RowGroup from '../../components/ui/RowGroup';
import {useProfile} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {useMailboxes, useRemoveTeammate} from '../../hooks/useTeam';
import {showToast} from '../../utils/toast';

export default function RemoveTeammateScreen({navigation, route}) {
  const {t} = useTranslation();
  const {mailboxId, name, address} = route.params;
  const ownMailbox = useProfile().data.mailbox;
  const mailboxes = useMailboxes().data ?? [ownMailbox];
  const removeTeammate = useRemoveTeammate();
  const form = useForm({
    initialValues: {transferToMailboxId: ownMailbox.id, confirmAddress: ''},
    schema: mailboxRemovalSchema,
    async onSubmit(removal) {
      await removeTeammate.mutateAsync({mailboxId, ...removal});
      showToast(t('team.remove.done', {name}));
      navigation.popTo('Team');
    },
  });
  const targetId = form.values.transferToMailboxId;
  const selectTarget = id => form.setFieldValue('transferToMailboxId', id);
  const targets = mailboxes.filter(
    mailbox => mailbox.id !== mailboxId && !mailbox.isPendingDeletion,
  );

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      title={t('team.remove.title', {name})}
      intro={t('team.remove.intro', {name})}
      submitLabel={
        targetId
          ? t('team.remove.submitTransfer')
          : t('team.remove.submitDelete')
      }
      submitVariant="danger">
      <RowGroup title={t('team.remove.transfer')}>
        {targets.map(mailbox => (
          <RadioRow
            key={mailbox.id}
            leading={
              <Avatar address={mailbox.address} name={mailbox.displayName} />
            }
            title={mailbox.displayName}
            isSelected={mailbox.id === targetId}
            onPress={() => selectTarget(mailbox.id)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('team.remove.alternative')}>
        <RadioRow
          icon="trash-can-outline"
          tone="danger"
          title={t('team.remove.delete')}
          subtitle={t('team.remove.deleteHint')}
          isSelected={!targetId}
          onPress={() => selectTarget(null)}
        />
      </RowGroup>
      {!targetId && (
        <EmailField
          {...form.getTextFieldProps('confirmAddress')}
          label={t('team.remove.confirmAddress', {address})}
          autoComplete="off"
          autoFocus
          returnKeyType="done"
        />
      )}
    </FormScreen>
  );
}
