import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import OptionSheet from '../../components/ui/OptionSheet';
import Row from '../../components/ui/Row';
import {useDisclosure} from '../../hooks/useDisclosure';
import {
  selectAppearance,
  updatePreferences,
} from '../../store/preferencesSlice';

const ICONS_BY_APPEARANCE = {
  system: 'theme-light-dark',
  light: 'weather-sunny',
  dark: 'weather-night',
};

export default function AppearanceRow() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const selectedAppearance = useSelector(selectAppearance);
  const sheet = useDisclosure();
  const options = Object.entries(ICONS_BY_APPEARANCE).map(
    ([appearance, icon]) => ({
      icon,
      label: t(`settings.appearance.${appearance}`),
      isSelected: appearance === selectedAppearance,
      onPress: () => dispatch(updatePreferences({appearance})),
    }),
  );

  return (
    <>
      <Row
        icon={ICONS_BY_APPEARANCE[selectedAppearance]}
        title={t('settings.appearance.title')}
        value={t(`settings.appearance.${selectedAppearance}`)}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.modalProps}
        title={t('settings.appearance.title')}
        options={options}
      />
    </>
  );
}
