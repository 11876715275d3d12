import {useRef} from 'react';

/** Returns `[ref, previousFieldProps]`: the return key of a field with those props focuses `ref`. */
export function useNextField() {
  const ref = useRef(null);
  return [
    ref,
    {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => ref.current?.focus(),
    },
  ];
}
