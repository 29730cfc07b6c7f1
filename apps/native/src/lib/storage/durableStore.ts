import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create } from 'zustand';
import { createDurableValue } from './durableValue';

/** A storage problem to show until the user dismisses it. */
export const useStorageNotice = create<{ message: string | null }>(() => ({ message: null }));

interface DurableStoreOptions<State> {
  name: string;
  /** Names the content for the user, in the plural: "teams". */
  description: string;
  schema: z.ZodType<State>;
  initialState: State;
}

/** Creates a store that saves every change. `hydrate` must finish before the store is used. */
export function createDurableStore<State extends object>({
  name,
  description,
  schema,
  initialState,
}: DurableStoreOptions<State>) {
  const storedValue = createDurableValue(AsyncStorage, name, schema);
  const useStore = create<State>(() => initialState);
  const showNotice = (message: string) => useStorageNotice.setState({ message });
  let isHydrated = false;

  function saveState(state: State): void {
    storedValue
      .save(state)
      .catch(() =>
        showNotice(
          `Your ${description} couldn’t be saved on this phone. Free up some storage, then try again.`,
        ),
      );
  }

  async function hydrate(): Promise<void> {
    if (isHydrated) return;
    const { value = initialState, condition } = await storedValue.load();
    useStore.setState(value, true);
    useStore.subscribe(saveState);
    isHydrated = true;
    if (condition === 'INTACT') return;
    saveState(value);
    showNotice(
      condition === 'RECOVERED'
        ? `Your saved ${description} were damaged, so we restored them from a backup.`
        : `Your saved ${description} were damaged and couldn’t be read. Anything synced to your account comes back when you sign in.`,
    );
  }

  return { useStore, hydrate };
}
