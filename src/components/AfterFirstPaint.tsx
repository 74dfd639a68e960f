import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
}

/** For what lies below the first screenful, or only adorns it. */
export const AfterFirstPaint = ({ children }: Props): ReactNode =>
  useDeferredValue(true, false) && children;
