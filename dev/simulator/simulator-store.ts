import { createStore } from 'zustand/vanilla';

export const simulatorStore = createStore(() => ({ isOpen: false }));
