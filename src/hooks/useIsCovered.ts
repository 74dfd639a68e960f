import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** True under a sheet, a panel, another screen of the stack or the wake flow. */
export const useIsCovered = (): boolean => use(CoveredContext);
