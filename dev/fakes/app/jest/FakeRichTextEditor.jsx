import {useImperativeHandle, useRef, useState} from 'react';
import {TextInput} from 'react-native';
import {convertHtmlToText, convertTextToHtml} from './htmlText';

const NO_FORMATS = {
  bold: false,
  italic: false,
  bulletList: false,
  numberedList: false,
};

/** A text input whose lines become `<p>` elements. Formats toggle without changing the HTML. */
export default function FakeRichTextEditor({
  ref,
  initialHtml = '',
  onChangeHtml,
  onChangeFormats,
  ...inputProps
}) {
  const [text, setText] = useState(() => convertHtmlToText(initialHtml));
  const formatsRef = useRef(NO_FORMATS);

  function setHtml(html) {
    setText(convertHtmlToText(html));
    onChangeHtml(html);
  }

  function handleChangeText(nextText) {
    setText(nextText);
    onChangeHtml(convertTextToHtml(nextText));
  }

  useImperativeHandle(ref, () => ({
    focus: () => inputProps.onFocus?.(),
    setHtml,
    toggleFormat(name) {
      formatsRef.current = {
        ...formatsRef.current,
        [name]: !formatsRef.current[name],
      };
      onChangeFormats?.(formatsRef.current);
    },
    setLink(link) {
      setHtml(
        `${convertTextToHtml(text)}<p><a href="${link.url}">${link.text}</a></p>`,
      );
    },
  }));

  return (
    <TextInput
      {...inputProps}
      multiline
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
