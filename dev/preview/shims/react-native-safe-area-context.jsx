import { createContext, use } from 'react';

// The pretend phone's status bar and gesture bar.
const insets = { top: 28, right: 0, bottom: 8, left: 0 };

export const initialWindowMetrics = { insets, frame: { x: 0, y: 0, width: 360, height: 760 } };
export const SafeAreaInsetsContext = createContext(insets);
export const useSafeAreaInsets = () => use(SafeAreaInsetsContext);
export const SafeAreaProvider = ({ children }) => children;
