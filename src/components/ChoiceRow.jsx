import {Keyboard} from 'react-native';
import OptionSheet from './ui/OptionSheet';
import Row from './ui/Row';
import {useDisclosure} from '../hooks/useDisclosure';

/** A row that shows `value` and opens a sheet of `options`. By default, the one labeled `value` is selected. */
export default function ChoiceRow({title, value, options}) {
  const sheet = useDisclosure();

  function openSheet() {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <>
      <Row title={title} value={value} onPress={openSheet} />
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
