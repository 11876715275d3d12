import {Platform} from 'react-native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import CopyButton from '../../components/CopyButton';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import {ROW_INSET} from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Tag from '../../components/ui/Tag';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {getSize, getSpacing} from '../../theme';
import {getRecordAdvice} from '../../utils/domainText';

const TAGS_BY_STATE = {
  found: {tone: 'success', icon: 'check'},
  unchecked: {tone: 'neutral'},
  optional: {tone: 'neutral'},
  missing: {tone: 'danger', icon: 'close'},
  mismatch: {tone: 'danger', icon: 'close'},
  conflict: {tone: 'danger', icon: 'close'},
  lookup_failed: {tone: 'warning', icon: 'clock-outline'},
};

export default function RecordCard({record}) {
  const {t} = useTranslation();
  const name = t(`domains.records.names.${record.kind}`);
  const state = record.isRequired || record.ok ? record.state : 'optional';
  const advice = getRecordAdvice(t, record);
  const typeLabel =
    record.priority === undefined
      ? t('domains.records.typeOnly', record)
      : t('domains.records.typeAndPriority', record);

  return (
    <Card isPadded={false} testID={`record-${record.kind}`}>
      <TitleRow horizontal gap="sm">
        <Text role="heading" weight="bold">
          {name}
        </Text>
        <Stack fill>
          <Text variant="caption" color="textSecondary">
            {t(`domains.records.purposes.${record.kind}`)}
          </Text>
        </Stack>
        <Tag
          {...TAGS_BY_STATE[state]}
          label={t(`domains.records.states.${state}`)}
        />
      </TitleRow>
      <RecordField
        label={t('domains.records.host')}
        copyLabel={t('domains.records.copyHost', {record: name})}
        text={record.host}
        note={typeLabel}
      />
      <RecordField
        label={t('domains.records.value')}
        copyLabel={t('domains.records.copyValue', {record: name})}
        text={record.value}
      />
      {advice && <Advice tone="warning" message={advice} />}
    </Card>
  );
}

/** A long `text` is truncated until it is pressed. */
function RecordField({label, copyLabel, text, note}) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <FieldRow horizontal>
      <FieldLabel variant="caption" color="textSecondary">
        {label}
      </FieldLabel>
      <FieldValue
        label={text}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <FieldText variant="caption" numberOfLines={isExpanded ? undefined : 1}>
          {text}
        </FieldText>
      </FieldValue>
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      <CopyButton label={copyLabel} text={text} />
    </FieldRow>
  );
}

const TitleRow = styled(Stack)`
  padding: ${getSpacing('md')} ${ROW_INSET}px 0;
`;

const FieldRow = styled(Stack)`
  padding-left: ${ROW_INSET}px;
`;

const FieldLabel = styled(Text)`
  min-width: 46px;
`;

const FieldValue = styled(Touchable)`
  flex: 1;
  justify-content: center;
  min-height: ${getSize('touchTarget')};
`;

const FieldText = styled(Text)`
  font-family: ${Platform.select({ios: 'Menlo', default: 'monospace'})};
`;

const Advice = styled(Notice)`
  margin: 0 ${ROW_INSET}px ${getSpacing('md')};
`;
