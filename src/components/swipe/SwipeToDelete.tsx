import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, type HostInstance } from 'react-native';
import { styled } from 'styled-components/native';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useSwipeAway } from './useSwipeAway';

interface Props {
  onDelete: () => void;
  /** iOS goes on scrolling a list under a swipe unless the list is told to hold still. */
  onSwiping?: (swiping: boolean) => void;
  /** The space below the row, which closes up with it. */
  gap?: number;
  children: ReactNode;
}

const MARK_WIDTH = 88;
const SEAM = 8;

export function SwipeToDelete({ onDelete, onSwiping, gap = 0, children }: Props): ReactElement {
  const { t } = useTranslation();
  const row = useRef<HostInstance>(null);
  const { handlers, shift, height, phase } = useSwipeAway(row, onDelete, onSwiping);

  return (
    <Slot
      ref={row}
      testID="swipe-slot"
      {...handlers}
      style={phase === 'closing' ? { height, overflow: 'hidden' } : null}
    >
      {phase === 'swiping' && (
        // Cards are translucent, so the red follows the row in and is never behind it.
        <Opening aria-hidden style={{ bottom: gap }}>
          <Red style={{ transform: [{ translateX: shift }] }}>
            <Mark>
              <Icon name="trash" size={22} tone="onDanger" />
              <Text variant="caption" tone="onDanger">
                {t('common.delete')}
              </Text>
            </Mark>
          </Red>
        </Opening>
      )}
      <Animated.View style={{ marginBottom: gap, transform: [{ translateX: shift }] }}>
        {children}
        {phase !== 'resting' && <Shield />}
      </Animated.View>
    </Slot>
  );
}

const Slot = styled(Animated.View)`
  ${Platform.OS === 'web' ? 'touch-action: pan-y; user-select: none;' : ''}
`;

const Opening = styled.View`
  position: absolute;
  top: 0;
  left: 0;
  right: 0;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;

const Red = styled(Animated.View)`
  flex: 1;
  left: 100%;
  margin: 0 ${-2 * SEAM}px 0 ${SEAM}px;
  justify-content: center;
  align-items: flex-start;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.danger};
`;

const Mark = styled.View`
  min-width: ${MARK_WIDTH}px;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
`;

/** Without it, a mouse that is let go over the row would also click it. */
const Shield = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;
