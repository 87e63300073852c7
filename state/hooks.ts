import { createContext, useContext, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Observable } from '../engines/Observable';
import type { Settings } from '../practice/settings';
import { selectSettings } from './plan';
import type { Services } from './services';
import { settingsChanged } from './settings';
import type { AppState, AppStore } from './store';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices needs <App> above it.');
  }
  return services;
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** The settings in force for the player's plan, and a way to change them. */
export function useSettings() {
  const dispatch = useAppDispatch();
  const change = (changes: Partial<Settings>) =>
    dispatch(settingsChanged(changes));
  return [useAppSelector(selectSettings), change] as const;
}

export function useEngine<State>(engine: Observable<State>): State {
  return useEnginePart(engine, state => state);
}

/** Renders again only when the selected part changes. */
export function useEnginePart<State, Part>(
  engine: Observable<State>,
  select: (state: State) => Part,
): Part {
  return useSyncExternalStore(engine.subscribe, () => select(engine.state));
}
