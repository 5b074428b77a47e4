import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The path of a link that was opened while signed out. It opens after sign-in. */
export const usePendingLink = create<{ path: string | null }>()(
  persist((): { path: string | null } => ({ path: null }), {
    name: 'tipoff.pendingLink',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
