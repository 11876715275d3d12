import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import OutboxSection from '../../components/mail/OutboxSection';
import ProfileButton from '../../components/ProfileButton';
import FloatingButton from '../../components/ui/FloatingButton';
import RootHeader from '../../components/ui/RootHeader';
import {useProfile} from '../../hooks/useAccount';
import {useBackButton} from '../../hooks/useBackButton';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useFolderCounts} from '../../hooks/useMail';
import {createDraft} from '../../utils/drafts';
import ConversationBrowser from './ConversationBrowser';
import EmptyFolder from './EmptyFolder';
import EmptyTrashNotice from './EmptyTrashNotice';
import FilterBar from './FilterBar';
import FolderSheet from './FolderSheet';
import SearchButton from './SearchButton';

const INBOX_VIEW = {folder: 'inbox'};
const OUTBOX_FOLDERS = ['inbox', 'sent'];

export default function MailListScreen({navigation}) {
  const {t} = useTranslation();
  const {mailbox} = useProfile().data;
  const counts = useFolderCounts();
  const folderSheet = useDisclosure();
  const [view, setView] = useState(INBOX_VIEW);
  const {folder} = view;

  useBackButton(folder !== 'inbox', () => setView(INBOX_VIEW));

  const openCompose = () =>
    navigation.navigate('Compose', {draft: createDraft()});
  const setFilter = filter => setView({folder, filter});

  return (
    <ConversationBrowser
      view={view}
      header={
        <RootHeader
          title={t(`mail.folders.${folder}`)}
          titleLabel={t('mail.chooseFolder', {
            folder: t(`mail.folders.${folder}`),
          })}
          subtitle={mailbox.address}
          onTitlePress={folderSheet.open}
          actions={<ProfileButton />}>
          <SearchButton
            onPress={() => navigation.navigate('Search', {folder})}
          />
        </RootHeader>
      }
      listHeader={
        <>
          <FilterBar
            view={view}
            unreadCount={counts[folder]?.unreadCount}
            onChange={setFilter}
          />
          {OUTBOX_FOLDERS.includes(folder) && <OutboxSection isInset />}
          {folder === 'trash' && (
            <EmptyTrashNotice conversationCount={counts.trash?.totalCount} />
          )}
        </>
      }
      emptyState={
        <EmptyFolder
          view={view}
          onCompose={openCompose}
          onChangeView={setView}
        />
      }
      overlay={
        <>
          <FloatingButton
            icon="pencil-outline"
            label={t('mail.compose')}
            onPress={openCompose}
          />
          <FolderSheet
            {...folderSheet.modalProps}
            counts={counts}
            selectedFolder={folder}
            onSelect={selectedFolder => setView({folder: selectedFolder})}
          />
        </>
      }
    />
  );
}
