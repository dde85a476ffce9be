import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { Cancelled, causeOf } from '../formats/errors';

/** The current value of one of the engine's stores, or of the part that `pick` takes. */
export function useLive<State, Value = State>(store: StoreApi<State>, pick?: (state: State) => Value): Value {
  return useSyncExternalStore(store.subscribe, () =>
    pick ? pick(store.getState()) : (store.getState() as unknown as Value),
  );
}

export type Loaded<T> = { value: T; fault?: undefined } | { value?: undefined; fault: string };

export type Load<T> = (onLeave: (stop: () => void) => void) => Promise<T>;

/** Runs `load` whenever it changes, so memoise it. Null until there is an answer. */
export function useLoaded<T>(load: Load<T> | null): Loaded<T> | null {
  const [answer, setAnswer] = useState<{ load: unknown; loaded: Loaded<T> }>();
  useEffect(() => {
    let stop: (() => void) | undefined;
    let wanted = true;
    load?.((given) => (stop = given)).then(
      (value) => wanted && setAnswer({ load, loaded: { value } }),
      (error) => wanted && !(error instanceof Cancelled) && setAnswer({ load, loaded: { fault: causeOf(error) } }),
    );
    return () => {
      wanted = false;
      stop?.();
    };
  }, [load]);
  return answer?.load === load ? answer.loaded : null;
}

/** While `step` is given, going back runs it in place of leaving the screen. */
export function useBackStep(step: (() => void) | null): void {
  const navigation = useNavigation();
  usePreventRemove(step !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') step?.();
    else navigation.dispatch(action);
  });
}
