import OptionSheet from './ui/OptionSheet';
import Row from './ui/Row';
import {useDisclosure} from '../hooks/useDisclosure';

/** A row that shows `value` and opens a sheet of `options`. By default, the one labeled `value` is selected. */
export default function ChoiceRow({title, value, options}) {
  const sheet = useDisclosure();

  return (
    <>
      <Row title={title} value={value} onPress={sheet.open} />
      <OptionSheet
        {...sheet.modalProps}
        title={title}
        options={options.map(option => ({
          isSelected: option.label === value,
          ...option,
        }))}
      />
    </>
  );
}
