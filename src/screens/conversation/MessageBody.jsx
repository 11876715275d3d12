import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import HtmlBody from '../../components/mail/HtmlBody';
import QuoteToggle from '../../components/mail/QuoteToggle';
import Notice from '../../components/ui/Notice';
import {useMessage} from '../../hooks/useMail';

export default function MessageBody({message}) {
  const {t} = useTranslation();
  const [showsQuotedText, setShowsQuotedText] = useState(false);
  const imagesQuery = useMessage(message.id, {
    remoteImages: true,
    enabled: false,
  });
  const messageWithImages = imagesQuery.data;

  function describeHiddenImages() {
    if (imagesQuery.isFetching) {
      return t('mail.message.loadingImages');
    }
    return imagesQuery.error?.message ?? t('mail.message.imagesHidden');
  }

  return (
    <>
      {message.hasRemoteImages && !messageWithImages && (
        <Notice
          icon="image-off-outline"
          message={describeHiddenImages()}
          action={{
            label: t('mail.message.showImages'),
            onPress: imagesQuery.refetch,
          }}
        />
      )}
      <HtmlBody
        message={messageWithImages ?? message}
        showsQuotedText={showsQuotedText}
        allowsRemoteImages={Boolean(messageWithImages)}
      />
      {message.hasQuotedText && (
        <QuoteToggle
          isExpanded={showsQuotedText}
          onPress={() => setShowsQuotedText(!showsQuotedText)}
        />
      )}
    </>
  );
}
