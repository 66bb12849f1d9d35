import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { preloadDatePicker } from '../components/DatePicker';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { t } from '../i18n';
import type * as deferredScreens from './deferredScreens';

type DeferredScreens = typeof deferredScreens;

/** Unlike `React.lazy`, a query renders synchronously once loaded and retries after a failure. */
function useDeferredScreens(): UseQueryResult<DeferredScreens> {
  return useQuery({
    queryKey: ['deferredScreens'],
    queryFn: () => import('./deferredScreens'),
    staleTime: 'static',
    structuralSharing: false,
  });
}

export function deferScreen<Name extends keyof DeferredScreens>(name: Name): DeferredScreens[Name] {
  function DeferredScreen(props: object): ReactNode {
    const { data: screens, isError, refetch } = useDeferredScreens();
    if (screens) {
      const LoadedScreen = screens[name] as ComponentType;
      return <LoadedScreen {...props} />;
    }
    return (
      <Screen>
        {isError ? (
          <ErrorState message={t('errors.UNREACHABLE')} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  return DeferredScreen as DeferredScreens[Name];
}

/** Loads the deferred screens in advance, so that they open at once and also offline. */
export function DeferredScreenPreloader(): null {
  useDeferredScreens();
  useEffect(() => void preloadDatePicker(), []);
  return null;
}
