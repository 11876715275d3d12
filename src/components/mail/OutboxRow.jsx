import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {summarizeDraftCommand} from '../../utils/drafts';
import FieldError from '../ui/FieldError';
import Touchable from '../ui/Touchable';
import ConversationSummary from './ConversationSummary';
import TagLine from './TagLine';

export default function OutboxRow({command, onPress}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const conversation = summarizeDraftCommand(command);
  const {rejection} = command;
  const status = rejection
    ? t('compose.notSent', {reason: rejection.message})
    : t(isOnline ? 'mail.status.sending' : 'offline.outboxStatus');

  return (
    <Touchable
      label={t('mail.outbox.rowLabel', {
        subject: conversation.subject || t('mail.noSubject'),
      })}
      accessibilityHint={status}
      onPress={onPress}>
      <ConversationSummary conversation={conversation}>
        {rejection ? (
          <Reason message={status} />
        ) : (
          <TagLine
            tags={[
              {
                tone: isOnline ? 'neutral' : 'warning',
                icon: 'tray-arrow-up',
                label: status,
              },
            ]}
          />
        )}
      </ConversationSummary>
    </Touchable>
  );
}

const Reason = styled(FieldError)`
  margin-top: 6px;
`;
