import { useSelector } from '@xstate/react';
import type { Readable } from '@xstate/store';
import { identity } from 'es-toolkit';
import { createContext, use, useMemo } from 'react';
import type { Services } from '../../services.ts';
import type { Settings } from '../../watch/settings.ts';
import type { WatchStatus } from '../../watch/watch.ts';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Screens must be rendered inside Launch.');
  return services;
}

/** `useSelector` wants an actor, whose snapshot is an object that stays the same until it changes. */
function asActor<T>(source: Readable<T>): Pick<Readable<T>, 'subscribe'> & { getSnapshot(): { value: T } } {
  let snapshot = { value: source.get() };
  return {
    subscribe: source.subscribe.bind(source),
    getSnapshot() {
      if (snapshot.value !== source.get()) snapshot = { value: source.get() };
      return snapshot;
    },
  };
}

/** Follows a value that lives outside React, and renders again only when the selected part changes. */
export function useLive<T, Part = T>(
  source: Readable<T>,
  select = identity as (value: T) => Part,
  isSame?: (a: Part, b: Part) => boolean,
): Part {
  const actor = useMemo(() => asActor(source), [source]);
  return useSelector(actor, ({ value }) => select(value), isSame);
}

export const useStatus = <Part>(select: (status: WatchStatus) => Part): Part =>
  useLive(useServices().watch.status, select);

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useLive(useServices().settings.current, (settings) => settings[name]);
