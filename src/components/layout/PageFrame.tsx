import { BlurTargetView } from 'expo-blur';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Text } from '../common/Text';
import { Backdrop } from './Backdrop';
import { Frost, type FrostTarget } from './Frost';
import { PageScroll, type ScrollRef } from './PageScroll';

export interface PageContent {
  /** False for a virtual list or a split page, which pad themselves with `usePagePadding`. */
  scroll?: boolean;
  wide?: boolean;
  scrollRef?: ScrollRef;
  children: ReactNode;
}

interface Props extends PageContent {
  title: string;
  leading: ReactNode;
  trailing: ReactNode;
  contentRef: FrostTarget;
}

/** A backdrop whose content scrolls under a frosted header. */
export function PageFrame({
  title,
  leading,
  trailing,
  contentRef,
  scroll = true,
  wide,
  scrollRef,
  children,
}: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const { gutter } = useLayoutSize();

  // The header comes first for screen readers; its frost comes last, to mount after its target.
  return (
    <Frame>
      <Header style={{ top, left: left + gutter, right: right + gutter }}>
        {leading}
        <Title role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Title>
        {trailing}
      </Header>
      <Content ref={contentRef}>
        <Backdrop style={{ paddingLeft: left, paddingRight: right }}>
          {scroll ? (
            <PageScroll ref={scrollRef} wide={wide}>
              {children}
            </PageScroll>
          ) : (
            children
          )}
        </Backdrop>
      </Content>
      <Bar $top={top}>
        <Frost target={contentRef} />
      </Bar>
    </Frame>
  );
}

const Frame = styled.View`
  flex: 1;
`;

const Header = styled.View`
  position: absolute;
  z-index: 1;
  height: ${({ theme }) => theme.size.header}px;
  flex-direction: row;
  align-items: center;
  gap: 10px;
`;

const Title = styled(Text)`
  flex: 1;
`;

const Content = styled(BlurTargetView)`
  flex: 1;
`;

const Bar = styled.View<{ $top: number }>`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
  height: ${({ theme, $top }) => theme.size.header + $top}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.cardBorder};
`;
