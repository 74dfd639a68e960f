import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { Frost, type FrostTarget } from './Frost';

const TargetContext = createContext<FrostTarget | undefined>(undefined);

/** Lets a page say that it is what the tab bar blurs. Null where there is no tab bar. */
export const UnderTabBarContext = createContext<((page: FrostTarget) => void) | null>(null);

interface Props {
  children: ReactNode;
}

export function TabBarScope({ children }: Props): ReactElement {
  const [target, setTarget] = useState<FrostTarget>();
  return (
    <UnderTabBarContext value={setTarget}>
      <TargetContext value={target}>{children}</TargetContext>
    </UnderTabBarContext>
  );
}

export function TabBarFrost(): ReactElement {
  return <Frost target={use(TargetContext)} />;
}
