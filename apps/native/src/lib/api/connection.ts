import { create } from 'zustand';

/** Driven by requests and not by the radio: one bar of signal reports a connection that carries nothing. */
export const useConnection = create(() => ({ isOffline: false }));
