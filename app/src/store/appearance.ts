import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from '@platform/storage';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearance = create<{ appearance: Appearance }>()(
  persist(() => ({ appearance: 'system' as Appearance }), {
    name: 'appearance',
    storage: createJSONStorage(() => storage),
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearance.setState({ appearance });
}
