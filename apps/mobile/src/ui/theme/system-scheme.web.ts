import { create } from 'zustand';

// Chromium sends no event to a query that was read since the change, and React Native's hook reads its own at each render.
const dark = matchMedia('(prefers-color-scheme: dark)');
const schemeOf = ({ matches }: { matches: boolean }) => (matches ? 'dark' : 'light');

export const useSystemScheme = create(() => schemeOf(dark));
dark.addEventListener('change', (event) => useSystemScheme.setState(schemeOf(event), true));
