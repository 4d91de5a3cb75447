import { ErrorState } from "@/components/common/ErrorState";
import { LoadingState } from "@/components/common/LoadingState";
import { getErrorMessage } from "@/utils/errorMessage";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

type QueryFallbackProps = { query: UseQueryResult; loadingLabel?: string; errorTitle: string };

/** The loading or error state of a query that has no data yet. */
export function QueryFallback({ query, loadingLabel, errorTitle }: QueryFallbackProps): ReactNode {
  if (!query.isError) return <LoadingState label={loadingLabel} />;
  return (
    <ErrorState
      title={errorTitle}
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
