import {useRef, useState} from 'react';

/** The state that a RichTextField shares with its FormatButtons. */
export function useEditor() {
  const editorRef = useRef(null);
  const selectionRef = useRef({start: 0, end: 0, text: ''});
  const [activeFormats, setActiveFormats] = useState({});

  return {
    activeFormats,
    editorProps: {
      ref: editorRef,
      onChangeFormats: setActiveFormats,
      onChangeSelection: selection => {
        selectionRef.current = selection;
      },
    },
    getSelection: () => selectionRef.current,
    focusEditor: () => editorRef.current.focus(),
    setHtml: html => editorRef.current.setHtml(html),
    setLink: link => editorRef.current.setLink(link),
    toggleFormat: name => editorRef.current.toggleFormat(name),
  };
}
