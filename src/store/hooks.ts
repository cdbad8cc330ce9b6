import type { User } from '@halewise/core/users/user';
import { createContext, use, useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { localValueSet, selectLocalValue, type LocalValue } from './local-values';
import type { Services } from './services';
import type { AppState } from './store';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('No services were handed to the app');
  return services;
}

export const useAppSelector = useSelector.withTypes<AppState>();

/** The signed-in person, for screens behind sign-in. A screen that is closing after a sign-out still has them. */
export function useUser(): User {
  const current = useAppSelector((state) => state.session.user);
  const [atMount] = useState(current);
  const user = current ?? atMount;
  if (!user) throw new Error('This screen needs a signed-in person');
  return user;
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.status.isOnline);
}

export function useLocalValue<Value>(local: LocalValue<Value>): [Value, (value: Value) => void] {
  const { store } = useServices();
  const set = useCallback((value: Value) => void store.dispatch(localValueSet(local, value)), [store, local]);
  return [useAppSelector((state) => selectLocalValue(state, local)), set];
}
