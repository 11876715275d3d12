import {useMemo} from 'react';
import {FlashList} from '@shopify/flash-list';
import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {useDateFormat} from '../hooks/useDateFormat';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {getColor, getSpacing} from '../theme';
import Divider from './ui/Divider';
import ListSkeleton from './ui/ListSkeleton';
import QueryContent from './ui/QueryContent';
import {ICON_ROW_INSET} from './ui/RowGroup';
import SectionTitle from './ui/SectionTitle';
import Spinner from './ui/Spinner';
import TextButton from './ui/TextButton';
import {useFloatingButtonInset} from './ui/useFloatingButtonInset';

// Within this distance of the top, a new row scrolls into view instead of staying above it.
const SCROLL_ANCHORING = {autoscrollToTopThreshold: 40};

function groupByDay(records, dateField) {
  const isOnSameDay = (a, b) =>
    Boolean(a && b) && isSameDay(a[dateField], b[dateField]);
  return records.map((record, index) => ({
    record,
    isFirst: !isOnSameDay(record, records[index - 1]),
    isLast: !isOnSameDay(record, records[index + 1]),
  }));
}

/**
 * An endless, refreshable list with one card for each day. `query` is an infinite query whose
 * `data` is the records of all pages, sorted by `dateField`.
 */
export default function DayList({
  query,
  dateField,
  keyField,
  renderRow,
  header,
  emptyState,
  errorTitle,
}) {
  const theme = useTheme();
  const bottomInset = useFloatingButtonInset();
  const {formatDay} = useDateFormat();
  const refreshProps = usePullToRefresh(query);
  const items = useMemo(
    () => groupByDay(query.data ?? [], dateField),
    [query.data, dateField],
  );
  const contentStyle = {paddingBottom: bottomInset};

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  function renderItem({item: {record, isFirst, isLast}}) {
    return (
      <>
        {isFirst && <DayTitle>{formatDay(record[dateField])}</DayTitle>}
        <CardSegment
          $topRadius={isFirst ? theme.radii.card : 0}
          $bottomRadius={isLast ? theme.radii.card : 0}>
          {!isFirst && <Divider inset={ICON_ROW_INSET} />}
          {renderRow(record)}
        </CardSegment>
      </>
    );
  }

  return (
    <FlashList
      testID="day-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.record[keyField]}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={header}
      ListFooterComponent={
        <NextPageStatus query={query} onRetry={loadNextPage} />
      }
      ListEmptyComponent={
        <QueryContent
          query={query}
          errorTitle={errorTitle}
          skeleton={<InsetSkeleton rowCount={7} lineCount={3} />}>
          {() => emptyState}
        </QueryContent>
      }
      {...refreshProps}
    />
  );
}

function NextPageStatus({query, onRetry}) {
  const {t} = useTranslation();
  if (query.isFetchingNextPage) {
    return <FooterSpinner />;
  }
  return (
    query.isFetchNextPageError && (
      <TextButton label={t('common.retryNextPage')} onPress={onRetry} />
    )
  );
}

const DayTitle = styled(SectionTitle)`
  margin: ${getSpacing('md')} ${getSpacing('md')} ${getSpacing('sm')};
`;

const CardSegment = styled.View`
  margin: 0 ${getSpacing('md')};
  overflow: hidden;
  border-top-left-radius: ${({$topRadius}) => $topRadius}px;
  border-top-right-radius: ${({$topRadius}) => $topRadius}px;
  border-bottom-left-radius: ${({$bottomRadius}) => $bottomRadius}px;
  border-bottom-right-radius: ${({$bottomRadius}) => $bottomRadius}px;
  background-color: ${getColor('surface')};
`;

const InsetSkeleton = styled(ListSkeleton)`
  margin: 38px ${getSpacing('md')} 0;
`;

const FooterSpinner = styled(Spinner)`
  padding: ${getSpacing('lg')};
`;
