import { create } from 'zustand';

/** True while the lock screen covers the app. */
export const useLocked = create(() => false);
