import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { Backdrop } from '../../../components/layout/Backdrop';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useDispatch } from '../../../hooks/useRuntime';
import { SunHalo } from './SunHalo';

interface Props {
  notice?: ReactNode;
  /** Stands in the middle of the halo. */
  children: ReactNode;
  /** At the foot, under the thumb. */
  actions: ReactNode;
}

export function DawnLayout({ notice, children, actions }: Props): ReactElement {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { gutter, isCompact, isTablet, largeText } = useLayoutSize();

  const noteTouch = (): boolean => {
    dispatch({ type: 'wake/touch' });
    return false;
  };

  const haloSize = isTablet ? 440 : isCompact ? 284 : 336;
  // Words that outgrow the halo would be crossed by its rim.
  const hasHalo = !largeText && !(isCompact && notice);
  const foot = (
    <Actions style={{ paddingHorizontal: gutter, paddingBottom: insets.bottom + gutter }}>
      {actions}
    </Actions>
  );

  return (
    <Backdrop role="main" onStartShouldSetResponderCapture={noteTouch}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{ flexGrow: 1, overflow: 'hidden', paddingTop: insets.top + gutter }}
      >
        {notice ? <Column style={{ paddingHorizontal: gutter }}>{notice}</Column> : null}
        <Middle style={{ paddingHorizontal: gutter }}>
          {hasHalo && <SunHalo size={haloSize} />}
          <Words style={{ maxWidth: hasHalo ? haloSize * 0.96 : '100%' }}>{children}</Words>
        </Middle>
        {!largeText && foot}
      </ScrollView>
      {/* However much there is to read, the buttons stay in view. */}
      {largeText && foot}
    </Backdrop>
  );
}

const Middle = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  margin: ${({ theme }) => theme.space.sm}px 0;
`;

const Words = styled.View`
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
`;

const Column = styled.View`
  width: 100%;
  max-width: 488px;
  align-self: center;
`;

const Actions = styled(Column)`
  gap: ${({ theme }) => theme.space.sm}px;
  padding-top: ${({ theme }) => theme.space.sm}px;
`;
