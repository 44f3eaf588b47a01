import { readArticle, searchArticles } from '../db/articles';
import { readCustomer, readCustomerDeletionProblem, searchCustomers } from '../db/customers';
import type { Page } from '../db/database';
import { readMachineDetail } from '../db/machineDetail';
import { listCustomerMachines, readMachine, searchMachines } from '../db/machines';
import { databaseApi, defineRead } from './databaseApi';

/** The part of a query hook's result that shared components read. */
export interface ReadResult<Data> {
  /** The latest data for any argument. */
  data?: Data;
  /** The data for the current argument. */
  currentData?: Data;
  isError: boolean;
  refetch: () => unknown;
}

/**
 * A `selectFromResult` that leaves out `isFetching`. Every commit refetches every mounted query, so
 * without it a long list below the report editor would render again on each keystroke.
 */
export function selectReadResult<Data>({
  data,
  currentData,
  isError,
}: Omit<ReadResult<Data>, 'refetch'>) {
  return { data, currentData, isError };
}

export const {
  useListCustomerMachinesQuery,
  useReadArticleQuery,
  useReadCustomerDeletionProblemQuery,
  useReadCustomerQuery,
  useReadMachineDetailQuery,
  useReadMachineQuery,
  useSearchArticlesQuery,
  useSearchCustomersQuery,
  useSearchMachinesQuery,
} = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    listCustomerMachines: build.query(
      defineRead((storage, { customerId, ...page }: Page & { customerId: string }) =>
        listCustomerMachines(storage, customerId, page),
      ),
    ),
    readArticle: build.query(defineRead(readArticle)),
    readCustomer: build.query(defineRead(readCustomer)),
    readCustomerDeletionProblem: build.query(defineRead(readCustomerDeletionProblem)),
    readMachine: build.query(defineRead(readMachine)),
    readMachineDetail: build.query(defineRead(readMachineDetail)),
    searchArticles: build.query(defineRead(searchArticles)),
    searchCustomers: build.query(defineRead(searchCustomers)),
    searchMachines: build.query(defineRead(searchMachines)),
  }),
});
