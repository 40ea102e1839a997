import { useState } from "react";

const PAGE_SIZE = 30;

export interface Pagination {
  filter: unknown;
  /** The maximum number of rows to query. */
  limit: number;
  loadNextPage(): void;
}

/** Resets `limit` to one page whenever the identity of `filter` changes. */
export function usePagination(filter: unknown): Pagination {
  const [state, setState] = useState({ filter, limit: PAGE_SIZE });
  const limit = state.filter === filter ? state.limit : PAGE_SIZE;
  return {
    filter,
    limit,
    loadNextPage: () => setState({ filter, limit: limit + PAGE_SIZE }),
  };
}
