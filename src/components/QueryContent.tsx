import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { LoadErrorState } from "./EmptyState";
import { Skeleton } from "./Skeleton";

interface Props<Data> {
  query: UseQueryResult<Data>;
  skeletonCardCount?: number;
  children(data: Data): ReactNode;
}

/** Renders a query's loading state, its error with a retry, or its data. */
export function QueryContent<Data>({
  query,
  skeletonCardCount,
  children,
}: Props<Data>) {
  if (query.isError) return <LoadErrorState onRetry={query.refetch} />;
  if (query.isPending) return <Skeleton cardCount={skeletonCardCount} />;
  return children(query.data);
}
