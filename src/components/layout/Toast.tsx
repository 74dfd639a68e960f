import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { SECOND } from '../../domain/time/units';
import { announce } from '../../hooks/announce';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useRuntime';
import { useScreenReader } from '../../hooks/useScreenReader';
import type { ToastMessage } from '../../hooks/useShowToast';
import { DURATION } from '../../theme/motion';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { Flourish } from '../motion/Flourish';
import type { Routine } from '../motion/routine';

interface Props {
  toast: ToastMessage;
  onDismiss: () => void;
}

const MAX_WIDTH = 480;
const GLANCE_MS = 4 * SECOND;
const DECISION_MS = 8 * SECOND;
const SCREEN_READER_MS = 30 * SECOND;
const RISE: Routine = { frames: { translateY: [16, 0] }, duration: DURATION.normal, eased: true };

export function Toast({ toast, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { size, space, shadow } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { width, gutter } = useLayoutSize();
  const screenReader = useScreenReader();
  const { message, onUndo } = toast;
  const isError = toast.tone === 'error';
  const ink = isError ? 'onDanger' : 'onControl';
  const stayMs = screenReader ? SCREEN_READER_MS : onUndo || isError ? DECISION_MS : GLANCE_MS;

  useEffect(() => clock.after(stayMs, onDismiss), [clock, toast, stayMs, onDismiss]);
  useEffect(() => announce(toast.message), [toast]);

  return (
    <Dock
      style={{
        bottom: bottom + size.tabBar + space.lg,
        width: Math.min(MAX_WIDTH, width - 2 * gutter),
      }}
    >
      <Slip
        testID="toast"
        onStartShouldSetResponder={() => !onUndo}
        onResponderRelease={onDismiss}
        $error={isError}
        style={{ boxShadow: shadow.raised }}
        routine={RISE}
        cue={toast}
      >
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} tone={ink} />
        <Message variant="label" tone={ink}>
          {message}
        </Message>
        {onUndo && (
          <Undo
            onPress={() => {
              onDismiss();
              onUndo();
            }}
          >
            <UndoLabel variant="label" weight="bold" tone={ink}>
              {t('common.undo')}
            </UndoLabel>
          </Undo>
        )}
      </Slip>
    </Dock>
  );
}

const Dock = styled.View`
  position: absolute;
  align-self: center;
`;

const Slip = styled(Flourish)<{ $error: boolean }>`
  flex-flow: row wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: 10px;
  padding: ${({ theme }) => `${theme.space.xs}px ${theme.space.md}px`};
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme, $error }) => ($error ? theme.colors.danger : theme.colors.control)};
`;

const Message = styled(Text)`
  flex: 1 0 104px;
  padding: 12px 0;
`;

const Undo = styled(Tappable)`
  min-height: ${({ theme }) => theme.size.target}px;
  align-self: stretch;
  justify-content: center;
  margin-right: -${({ theme }) => theme.space.md}px;
  padding: 0 ${({ theme }) => theme.space.md}px;
`;

const UndoLabel = styled(Text)`
  text-decoration-line: underline;
`;
