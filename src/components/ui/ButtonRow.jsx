import {Children} from 'react';
import Stack from './Stack';

/** Buttons side by side, in equal widths. */
export default function ButtonRow({children}) {
  return (
    <Stack horizontal gap="sm">
      {Children.toArray(children).map(button => (
        <Stack key={button.key} fill>
          {button}
        </Stack>
      ))}
    </Stack>
  );
}
