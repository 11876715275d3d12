import {QueryObserver} from '@tanstack/react-query';
import {createQueryClient, invalidateQueries} from './queryClient';

test('invalidateQueries refetches a query whose first response predates the change', async () => {
  const queryClient = createQueryClient();
  const queryKey = ['aliases'];
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce('before the change')
    .mockResolvedValue('after the change');
  new QueryObserver(queryClient, {queryKey, queryFn}).subscribe(() => {});

  await invalidateQueries(queryClient, {queryKey});

  expect(queryClient.getQueryData(queryKey)).toBe('after the change');
});
