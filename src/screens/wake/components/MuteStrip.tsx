import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing } from 'react-native';
import { styled } from 'styled-components/native';
import { selectMutedUntil } from '../../../application/selectors/wake';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { clamp } from '../../../domain/bounds';
import type { Instant } from '../../../domain/time/types';
import { MUTE_MS } from '../../../domain/wake/rules';
import { useServices } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { NATIVE_DRIVER } from '../../../theme/motion';
import { useMissionLayout } from '../../missions/hooks/useMissionLayout';
import { Strip } from './Strip';

/** Shows the quiet that each move buys running out. */
export function MuteStrip(): ReactElement {
  const { t } = useTranslation();
  const { textGrowth } = useMissionLayout();
  const { clock } = useServices();
  const mutedUntil = useSelector(selectMutedUntil);
  const [quietLeft] = useState(() => new Animated.Value(1));
  const [ranOutAt, setRanOutAt] = useState<Instant>();
  const isLoud = ranOutAt === mutedUntil;

  useEffect(() => {
    if (mutedUntil === null) return undefined;
    const duration = clamp(mutedUntil - clock.now(), { min: 0, max: MUTE_MS });
    quietLeft.setValue(duration / MUTE_MS);
    const drain = Animated.timing(quietLeft, {
      toValue: 0,
      duration,
      easing: Easing.linear,
      useNativeDriver: NATIVE_DRIVER,
    });
    drain.start();
    const cancel = clock.after(duration, () => setRanOutAt(mutedUntil));
    return () => {
      drain.stop();
      cancel();
    };
  }, [clock, mutedUntil, quietLeft]);

  return (
    <Strip>
      <Icon
        name={isLoud ? 'volume-high' : 'volume-mute'}
        size={16}
        tone={isLoud ? 'error' : 'quiet'}
      />
      <Note variant="caption" maxFontSizeMultiplier={textGrowth} tone={isLoud ? 'error' : 'quiet'}>
        {t(isLoud ? 'wake.mute.loud' : 'wake.mute.quiet')}
      </Note>
      <Fuse aria-hidden>
        <Unburnt style={{ transform: [{ scaleX: quietLeft }] }} />
      </Fuse>
    </Strip>
  );
}

const Note = styled(Text)`
  flex-shrink: 1;
`;

const Fuse = styled.View`
  flex-grow: 1;
  min-width: ${({ theme }) => theme.space.xl}px;
  height: 4px;
  overflow: hidden;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const Unburnt = styled(Animated.View)`
  flex: 1;
  transform-origin: left;
  background-color: ${({ theme }) => theme.colors.quiet};
`;
