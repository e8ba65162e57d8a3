import { createContext } from 'react';

/** What the enclosing navigator adds to a Screen: `{ leadingButton, trailingButton, hasTabBar }`. */
export const ScreenContext = createContext({});
