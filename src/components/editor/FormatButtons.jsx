import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useDisclosure} from '../../hooks/useDisclosure';
import {getRadius} from '../../theme';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';
import LinkForm from './LinkForm';

const FORMAT_ICONS = {
  bold: 'format-bold',
  italic: 'format-italic',
  bulletList: 'format-list-bulleted',
  numberedList: 'format-list-numbered',
};

export default function FormatButtons({editor}) {
  const {t} = useTranslation();
  const linkSheet = useDisclosure();
  const [linkRange, setLinkRange] = useState({text: ''});

  function openLinkSheet() {
    setLinkRange(editor.getSelection());
    linkSheet.open();
  }

  function insertLink({text, url}) {
    linkSheet.close();
    editor.setLink({...linkRange, text: text || url, url});
  }

  return (
    <>
      {Object.entries(FORMAT_ICONS).map(([name, icon]) => {
        const isActive = Boolean(editor.activeFormats[name]);
        return (
          <FormatButton
            key={name}
            icon={icon}
            label={t(`compose.formats.${name}`)}
            aria-selected={isActive}
            color={isActive ? 'info' : 'textSecondary'}
            onPress={() => editor.toggleFormat(name)}
            $background={isActive ? 'infoBackground' : 'transparent'}
          />
        );
      })}
      <IconButton
        icon="link-variant"
        label={t('compose.formats.link')}
        onPress={openLinkSheet}
      />
      <Sheet {...linkSheet.modalProps} title={t('compose.link.title')}>
        <LinkForm initialText={linkRange.text} onSubmit={insertLink} />
      </Sheet>
    </>
  );
}

const FormatButton = styled(IconButton)`
  border-radius: ${getRadius('control')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
