import {useTranslation} from 'react-i18next';
import ImageRow from '../../components/ImageRow';
import OptionSheet from '../../components/ui/OptionSheet';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMailboxes} from '../../hooks/useTeam';
import {useUploadLogo} from '../../hooks/useWebsite';

export default function SiteOptionRows({form, contactAddress}) {
  const {t} = useTranslation();
  const uploadLogo = useUploadLogo();
  const mailboxes = useMailboxes().data ?? [];
  const contactSheet = useDisclosure();

  const setLogo = ({id, url}) =>
    form.setValues(values => ({...values, logoId: id, logoUrl: url}));
  const contactOptions = mailboxes.map(({id, address}) => ({
    label: address,
    isSelected: address === contactAddress,
    onPress: () => form.setFieldValue('contactMailboxId', id),
  }));

  return (
    <>
      <RowGroup>
        <ImageRow
          title={t('website.logo')}
          imageUrl={form.values.logoUrl}
          upload={uploadLogo}
          onChange={setLogo}
        />
        <Row
          icon="email-outline"
          title={t('website.contact')}
          subtitle={contactAddress}
          lineCount={1}
          onPress={contactSheet.open}
        />
      </RowGroup>
      <OptionSheet
        {...contactSheet.modalProps}
        title={t('website.contactSheet')}
        options={contactOptions}
      />
    </>
  );
}
