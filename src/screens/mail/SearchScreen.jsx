import {useMemo, useRef, useState} from 'react';
import {MAX_SEARCH_QUERY_LENGTH} from '@firmpost/common/limits/mail';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconButton from '../../components/ui/IconButton';
import Input from '../../components/ui/Input';
import {getThreadScope} from '../../hooks/mailCache';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {getColor, getSize} from '../../theme';
import ConversationBrowser from './ConversationBrowser';
import SearchPill from './SearchPill';
import SearchShortcuts from './SearchShortcuts';

const SEARCH_DELAY_MS = 150;
const INCOMPLETE_OPERATOR_PATTERN = /^(from|to):$/i;

/** Searches all mail, or only Spam or Trash when it was opened from there. */
export default function SearchScreen({route}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const q = useDebouncedValue(
    text.trim().replace(INCOMPLETE_OPERATOR_PATTERN, ''),
    SEARCH_DELAY_MS,
  );
  const folder = getThreadScope(route.params.folder);
  const view = useMemo(() => (q ? {folder, q} : {}), [folder, q]);
  const placeholder = t(
    folder ? `mail.search.placeholderIn.${folder}` : 'mail.search.placeholder',
  );

  function replaceText(newText) {
    setText(newText);
    inputRef.current?.focus();
  }

  const header = (
    <Header>
      <SearchPill fill>
        <SearchInput
          ref={inputRef}
          autoFocus={text === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          label={t('mail.search.label')}
          maxLength={MAX_SEARCH_QUERY_LENGTH}
          placeholder={placeholder}
          placeholderTextColor={theme.colors.onHeaderSecondary}
          selectionColor={theme.colors.accent}
          value={text}
          onChangeText={setText}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="onHeaderSecondary"
            label={t('mail.search.clear')}
            onPress={() => replaceText('')}
          />
        )}
      </SearchPill>
    </Header>
  );

  return (
    <ConversationBrowser
      view={view}
      header={header}
      placeholder={q === '' && <SearchShortcuts onSelect={replaceText} />}
      emptyState={
        <EmptyState
          icon="email-search-outline"
          title={t('mail.search.emptyTitle')}
          message={t(
            folder
              ? 'mail.search.emptyMessage'
              : 'mail.search.emptyMessageAllMail',
            {q},
          )}
          action={{
            label: t('mail.search.startOver'),
            onPress: () => replaceText(''),
          }}
        />
      }
    />
  );
}

const SearchInput = styled(Input)`
  min-height: ${getSize('touchTarget')};
  color: ${getColor('onHeader')};
`;
