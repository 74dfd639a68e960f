import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { Backdrop } from '../../../components/layout/Backdrop';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useDispatch } from '../../../hooks/useRuntime';
import { SunHalo } from './SunHalo';

interface Props {
  /** Stands in the middle of the halo. */
  children: ReactNode;
  /** At the foot, under the thumb. */
  actions: ReactNode;
}

export function DawnLayout({ children, actions }: Props): ReactElement {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { gutter, isCompact } = useLayoutSize();

  const noteTouch = (): boolean => {
    dispatch({ type: 'wake/touch' });
    return false;
  };

  return (
    <Backdrop role="main" onStartShouldSetResponderCapture={noteTouch}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={{
          flexGrow: 1,
          overflow: 'hidden',
          paddingHorizontal: gutter,
          paddingTop: insets.top + gutter,
          paddingBottom: insets.bottom + gutter,
        }}
      >
        <Middle>
          <SunHalo size={isCompact ? 284 : 336} />
          {children}
        </Middle>
        <Actions>{actions}</Actions>
      </ScrollView>
    </Backdrop>
  );
}

const Middle = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: ${({ theme }) => theme.space.lg}px 0;
`;

const Actions = styled.View`
  width: 100%;
  max-width: 440px;
  align-self: center;
  gap: 12px;
`;
