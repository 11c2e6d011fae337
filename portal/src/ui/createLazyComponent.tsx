import { Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';

/**
 * Returns a component that imports the export `name` when it first renders, and throws a failed
 * import to LazyBoundary. With `React.lazy`, Suspense would keep the skeleton for at least 300 ms.
 */
export function createLazyComponent<Name extends string, Props extends object>(
  name: Name,
  importModule: () => Promise<Record<Name, ComponentType<Props>>>,
  skeletonHeight: number | string = 240,
) {
  return function LazyComponent(props: Props) {
    const { data: Component } = useQuery<ComponentType<Props>>({
      queryKey: ['lazyComponent', name],
      queryFn: async () => (await importModule())[name],
      staleTime: 'static',
      gcTime: Infinity,
      throwOnError: true,
    });
    return Component ? <Component {...props} /> : <Skeleton height={skeletonHeight} radius="lg" />;
  };
}
