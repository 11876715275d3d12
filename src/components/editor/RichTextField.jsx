import {useMemo} from 'react';
import {useTheme} from 'styled-components/native';
import {usePlatform} from '../../context/PlatformContext';

/** The themed rich-text editor. `editor` comes from useEditor. */
export default function RichTextField({
  editor,
  label,
  minHeight = 96,
  ...editorProps
}) {
  const theme = useTheme();
  const {RichTextEditor} = usePlatform();
  const style = useMemo(
    () => ({
      minHeight,
      fontSize: theme.typography.body.fontSize,
      lineHeight: 24,
      color: theme.colors.text,
    }),
    [minHeight, theme],
  );
  return (
    <RichTextEditor
      accessibilityLabel={label}
      linkColor={theme.colors.info}
      placeholderTextColor={theme.colors.textSecondary}
      style={style}
      {...editor.editorProps}
      {...editorProps}
    />
  );
}
