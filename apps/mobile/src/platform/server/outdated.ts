import { create } from 'zustand';

/** True once the server has refused this build as too old. */
export const useOutdated = create(() => false);
