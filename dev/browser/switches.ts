import { create } from 'zustand';
import { persist } from 'zustand/middleware';

const DEFAULT_SWITCHES = {
  isAirplaneMode: false,
  isServerSlow: false,
  isServerFailing: false,
  isSignInExpired: false,
  isDiskFull: false,
  usesSampleReceipt: false,
};

export type Switches = typeof DEFAULT_SWITCHES;

/** The panel's switches. They persist, so that the app can be restarted in airplane mode. */
export const useSwitches = create(persist(() => DEFAULT_SWITCHES, { name: 'preview.switches' }));

// The panel is hidden at phone size, where browser tests and the console use this instead.
Object.assign(globalThis, { setPreviewSwitches: useSwitches.setState });
