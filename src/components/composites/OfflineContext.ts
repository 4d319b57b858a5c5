import { createContext } from 'react';

/** True while the server is unreachable. The app provides it; layouts and lists read it. */
export const OfflineContext = createContext(false);
