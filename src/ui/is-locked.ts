import { createContext } from 'react';

/** True for the screens under the app lock, which must say nothing aloud. */
export const IsLockedContext = createContext(false);
