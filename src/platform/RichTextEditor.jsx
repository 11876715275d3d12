import {useImperativeHandle, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {EnrichedTextInput} from 'react-native-enriched-html';
import {unwrapFragment, wrapFragment} from './editorHtml';

const TOGGLE_METHODS = {
  bold: 'toggleBold',
  italic: 'toggleItalic',
  bulletList: 'toggleUnorderedList',
  numberedList: 'toggleOrderedList',
};

function getActiveFormats(editorState) {
  return {
    bold: editorState.bold.isActive,
    italic: editorState.italic.isActive,
    bulletList: editorState.unorderedList.isActive,
    numberedList: editorState.orderedList.isActive,
  };
}

/** An uncontrolled editor of HTML fragments that grows with its content. */
export default function RichTextEditor({
  ref,
  initialHtml,
  style,
  linkColor,
  onChangeHtml,
  onChangeFormats,
  onChangeSelection,
  ...inputProps
}) {
  const inputRef = useRef(null);
  // The editor replaces its content whenever `defaultValue` changes.
  const [defaultValue] = useState(() => wrapFragment(initialHtml));
  const textStyle = StyleSheet.flatten(style);
  const textColor = textStyle?.color;
  const htmlStyle = useMemo(
    () => ({
      a: {color: linkColor},
      ol: {markerColor: textColor},
      ul: {bulletColor: textColor, bulletSize: 5},
    }),
    [linkColor, textColor],
  );

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current.focus(),
    setHtml: html => inputRef.current.setValue(wrapFragment(html)),
    toggleFormat: name => inputRef.current[TOGGLE_METHODS[name]](),
    setLink: ({start, end, text, url}) =>
      inputRef.current.setLink(start, end, text, url),
  }));

  return (
    <EnrichedTextInput
      {...inputProps}
      ref={inputRef}
      defaultValue={defaultValue}
      style={textStyle}
      htmlStyle={htmlStyle}
      scrollEnabled={false}
      onChangeHtml={({nativeEvent}) =>
        onChangeHtml(unwrapFragment(nativeEvent.value))
      }
      onChangeState={({nativeEvent}) =>
        onChangeFormats?.(getActiveFormats(nativeEvent))
      }
      onChangeSelection={({nativeEvent: {start, end, text}}) =>
        onChangeSelection?.({start, end, text})
      }
    />
  );
}
