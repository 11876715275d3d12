import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import IconButton from '../../components/ui/IconButton';
import OptionSheet from '../../components/ui/OptionSheet';
import Sheet from '../../components/ui/Sheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import SaveTemplateForm from './SaveTemplateForm';

export default function DraftMenu({draft, onDiscard}) {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const templateSheet = useDisclosure();
  const discardDialog = useDisclosure();

  const options = [
    {
      icon: 'text-box-plus-outline',
      label: t('templates.saveAs'),
      onPress: templateSheet.open,
    },
    {
      icon: 'trash-can-outline',
      label: t('compose.discard.action'),
      isDestructive: true,
      onPress: discardDialog.open,
    },
  ];
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={menu.open}
      />
      <OptionSheet
        {...menu.modalProps}
        title={t('compose.menuTitle')}
        options={options}
      />
      <Sheet {...templateSheet.modalProps} title={t('templates.saveAs')}>
        <SaveTemplateForm draft={draft} onSaved={templateSheet.close} />
      </Sheet>
      <ConfirmDialog
        {...discardDialog.modalProps}
        isDestructive
        title={t('compose.discard.title')}
        message={t('compose.discard.message')}
        confirmLabel={t('compose.discard.confirm')}
        onDone={onDiscard}
      />
    </>
  );
}
