import type { operations } from '../../../../src/api/schema.gen';
import { useUrlParams } from '../../hooks/useUrlParams';

type ListQuery = NonNullable<operations['list_reports']['parameters']['query']>;

export function useReportOrder() {
  const [{ sort = 'sealed', direction = 'desc' }] = useUrlParams();
  return { sort, direction } as Required<Pick<ListQuery, 'sort' | 'direction'>>;
}
