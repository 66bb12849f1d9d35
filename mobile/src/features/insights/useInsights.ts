import { getInsights, type AccountContext, type Insights } from '@nowlane/core';
import { useIsFocused } from '@react-navigation/native';
import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useAccountQuery } from '../../store/hooks';

/** Keeps its result while another screen covers Insights, so edits there do not recompute it. */
export function useInsights(dayCount: number): Insights {
  const isFocused = useIsFocused();
  const runQuery = useMemo(
    () =>
      lruMemoize(
        (context: AccountContext) => getInsights(context, dayCount),
        (a, b) => a === b || !isFocused,
      ),
    [dayCount, isFocused],
  );
  return useAccountQuery(runQuery);
}
