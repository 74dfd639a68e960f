import type { ReactElement, ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { PaneContext } from './usePagePadding';

interface Props {
  list: ReactNode;
  /** Shown only where there is room for it. Without one, the list has the whole page. */
  detail: ReactNode;
}

export function ListBesideDetail({ list, detail }: Props): ReactElement {
  const isSplit = useLayoutSize().isSplit && Boolean(detail);
  return (
    <Panes>
      <ListPane $split={isSplit}>
        <PaneContext value={isSplit ? 'list' : null}>{list}</PaneContext>
      </ListPane>
      {isSplit && (
        <DetailPane>
          <PaneContext value="detail">{detail}</PaneContext>
        </DetailPane>
      )}
    </Panes>
  );
}

const Panes = styled.View`
  flex: 1;
  flex-direction: row;
  align-self: center;
  width: 100%;
  max-width: ${({ theme }) => theme.size.wideColumn}px;
`;

const ListPane = styled.View<{ $split: boolean }>`
  ${({ $split }) => ($split ? 'width: 48%; max-width: 452px;' : 'flex: 1;')}
`;

const DetailPane = styled.View`
  flex: 1;
`;
