import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import DomainStatusTag from '../../components/DomainStatusTag';
import Icon from '../../components/ui/Icon';
import {ROW_INSET} from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {getSpacing} from '../../theme';
import {summarizeDomain} from '../../utils/domainText';

/** Unlike a Row, it gives the whole width to the name, which has no spaces to wrap at. */
export default function DomainItem({domain}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Container
      label={domain.name}
      accessibilityHint={t(`domains.status.${domain.status}`)}
      onPress={() =>
        navigation.navigate('DomainRecords', {domainId: domain.id})
      }>
      <Stack fill gap="xs">
        <Text weight="semibold" numberOfLines={1}>
          {domain.name}
        </Text>
        <Stack horizontal wrap gap="sm">
          <DomainStatusTag status={domain.status} />
          <Text variant="caption" color="textSecondary">
            {summarizeDomain(t, domain)}
          </Text>
        </Stack>
      </Stack>
      <Icon name="chevron-right" color="textSecondary" />
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  padding: ${getSpacing('md')} ${ROW_INSET}px;
`;
