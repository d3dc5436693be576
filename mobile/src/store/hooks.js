// The React bindings of the store and of the injected services.
import pick from 'lodash/pick.js';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

/** Provides `{ store, services }`. */
export const AppContext = createContext(null);

/** Provides a state that the hooks return instead of the store's current one, or null. */
export const PausedStateContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useAppStore(selector) {
  const pausedState = useContext(PausedStateContext);
  return useStore(useContext(AppContext).store, (state) => selector(pausedState ?? state));
}

export function useActions() {
  return useAppStore((state) => state.actions);
}

export function useTraining() {
  return useAppStore((state) => state.training);
}

/** Returns the profile's `{ distanceUnit, poolUnit }`, which the engine's formatters take. */
export function useUnits() {
  return useAppStore(
    useShallow((state) => pick(state.training.profile, 'distanceUnit', 'poolUnit')),
  );
}

export function useToday() {
  return useAppStore((state) => state.today);
}

/** Returns `query(training, { today })`, recomputed when the training, date or query changes. */
export function useTrainingQuery(query) {
  const training = useTraining();
  const today = useToday();
  return useMemo(() => query(training, { today }), [query, training, today]);
}
