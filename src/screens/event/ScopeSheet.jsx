import {EVENT_SCOPES} from '@firmpost/common/schemas/calendar';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../../components/ui/OptionSheet';

const SCOPE_ICONS = {
  this: 'calendar-today-outline',
  following: 'calendar-arrow-right',
  all: 'calendar-multiple',
};

/** Asks which occurrences of a series a change is for. */
export default function ScopeSheet({
  scopes = EVENT_SCOPES,
  isDestructive,
  onSelect,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const options = scopes.map(scope => ({
    icon: SCOPE_ICONS[scope],
    label: t(`calendar.scope.${scope}`),
    isDestructive,
    onPress: () => onSelect(scope),
  }));
  return <OptionSheet options={options} {...sheetProps} />;
}
