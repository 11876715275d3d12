import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

/** Renders `children(data)` whenever `query` has data, and otherwise its error or a skeleton. */
export default function QueryContent({
  query,
  errorTitle,
  skeleton = <ListSkeleton />,
  children,
}) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <ErrorState
        title={errorTitle}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}
