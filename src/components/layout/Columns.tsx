import { use, type ReactElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { PaneContext } from './usePagePadding';

interface Props {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side on a tablet's wide page. On a phone or in a pane, one under the other. */
export function Columns({ first, second }: Props): ReactElement {
  const { isSplit } = useLayoutSize();
  const beside = use(PaneContext) === null && isSplit;
  return (
    <Pair $beside={beside}>
      <Column $beside={beside}>{first}</Column>
      {second ? <Column $beside={beside}>{second}</Column> : null}
    </Pair>
  );
}

const Pair = styled.View<{ $beside: boolean }>`
  flex-direction: ${({ $beside }) => ($beside ? 'row' : 'column')};
  gap: ${({ theme, $beside }) => ($beside ? theme.space.lg : theme.space.md)}px;
`;

const Column = styled.View<{ $beside: boolean }>`
  ${({ $beside }) => ($beside ? 'flex: 1;' : '')}
  gap: ${({ theme }) => theme.space.md}px;
`;
