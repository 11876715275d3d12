import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import HtmlBody from '../../components/mail/HtmlBody';
import QuoteToggle from '../../components/mail/QuoteToggle';
import FieldError from '../../components/ui/FieldError';
import Spinner from '../../components/ui/Spinner';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useMessage} from '../../hooks/useMail';
import {getColor, getSpacing} from '../../theme';
import {getDisplayName} from '../../utils/conversations';

/** A read-only view of the message that the server will append to this one. */
export default function QuotedMessage({messageId}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    data: message,
    error,
    isLoading,
  } = useMessage(messageId, {enabled: isExpanded});

  return (
    <>
      <QuoteToggle
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isLoading && <Spinner />}
      {isExpanded && !message && <FieldError message={error?.message} />}
      {isExpanded && message && (
        <Quote gap="sm">
          <Text variant="caption" color="textSecondary">
            {t('compose.attribution', {
              name: getDisplayName(message, message.fromAddress),
              time: formatDayAndTime(message.receivedAt),
            })}
          </Text>
          <HtmlBody message={message} showsQuotedText />
        </Quote>
      )}
    </>
  );
}

const Quote = styled(Stack)`
  padding-left: ${getSpacing('md')};
  border-left-width: 2px;
  border-left-color: ${getColor('borderStrong')};
`;
