import {Children, Fragment} from 'react';
import Card from './Card';
import Divider from './Divider';
import SectionTitle from './SectionTitle';
import Stack from './Stack';

/** Where a row's text starts, without and with a leading icon tile or avatar. */
export const ROW_INSET = 14;
export const ICON_ROW_INSET = 66;

/** A titled card of rows with dividers between them. */
export default function RowGroup({title, hasIcons = true, children}) {
  return (
    <Stack gap="sm">
      {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
      <Card isPadded={false}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <Divider inset={hasIcons ? ICON_ROW_INSET : ROW_INSET} />
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}
