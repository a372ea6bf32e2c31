import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { SWITCHES_KEY, type Switches } from '../storageKeys';

/** Shared between the workbench and the app's frame through localStorage. */
export const useSwitches = create<Switches>()(
  persist(
    (): Switches => ({
      isOffline: false,
      isCameraAllowed: true,
      samplePhotoUrl: null,
    }),
    { name: SWITCHES_KEY },
  ),
);

addEventListener('storage', () => void useSwitches.persist.rehydrate());
