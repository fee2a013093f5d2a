import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options of a store kept in AsyncStorage. `startApp` loads them all before the first screen. */
export function savedAs<State, Saved = State>(name: string): PersistOptions<State, Saved> {
  return { name: `ffm.${name}`, storage: createJSONStorage<Saved>(() => AsyncStorage), skipHydration: true };
}
