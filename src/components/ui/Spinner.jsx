import {ActivityIndicator} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';

export default function Spinner({color = 'textSecondary', style}) {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={theme.colors[color]}
      style={style}
    />
  );
}
