import {ROLES} from '@firmpost/common/schemas/mailboxes';
import {useTranslation} from 'react-i18next';
import RadioRow from '../../components/ui/RadioRow';
import RowGroup from '../../components/ui/RowGroup';

export default function RolePicker({value, onChange}) {
  const {t} = useTranslation();
  return (
    <RowGroup title={t('team.role')} hasIcons={false}>
      {ROLES.map(role => (
        <RadioRow
          key={role}
          title={t(`team.roles.${role}`)}
          subtitle={t(`team.roleHints.${role}`)}
          isSelected={role === value}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </RowGroup>
  );
}
