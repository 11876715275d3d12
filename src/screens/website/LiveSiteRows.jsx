import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import {usePlatform} from '../../context/PlatformContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useUnpublishWebsite} from '../../hooks/useWebsite';
import {showErrorToast, showToast} from '../../utils/toast';

export default function LiveSiteRows({website}) {
  const {t} = useTranslation();
  const {share} = usePlatform();
  const openUrl = useOpenUrl();
  const unpublishWebsite = useUnpublishWebsite();
  const dialog = useDisclosure();

  return (
    <>
      {website.published && (
        <RowGroup title={t('website.liveSite')}>
          <Row
            icon="open-in-new"
            title={t('website.visit')}
            onPress={() => openUrl(website.directUrl)}
          />
          <Row
            icon="export-variant"
            title={t('website.share')}
            onPress={() =>
              share
                .shareText({
                  title: website.businessName,
                  message: website.url,
                })
                .catch(showErrorToast)
            }
          />
          <Row
            icon="web-off"
            tone="danger"
            title={t('website.unpublish.action')}
            hasChevron={false}
            onPress={dialog.open}
          />
        </RowGroup>
      )}
      <ConfirmDialog
        {...dialog.modalProps}
        isDestructive
        title={t('website.unpublish.title')}
        message={t('website.unpublish.message')}
        confirmLabel={t('website.unpublish.confirm')}
        action={unpublishWebsite.mutateAsync}
        onDone={() => showToast(t('website.unpublish.done'))}
      />
    </>
  );
}
