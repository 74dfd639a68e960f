import { memo, useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { SECOND } from '../../../domain/time/units';
import { MUTE_MS } from '../../../domain/wake/rules';
import { useMissionLayout } from '../../missions/hooks/useMissionLayout';
import { useQuietLeft } from '../hooks/useQuietLeft';
import { Strip } from './Strip';

/** Shows the quiet that each move buys running out. A move is painted first. */
export function MuteStrip(): ReactElement {
  return <Quiet quietMs={useDeferredValue(Math.ceil(useQuietLeft() / SECOND) * SECOND)} />;
}

const Quiet = memo(function Quiet({ quietMs }: { quietMs: number }) {
  const { t } = useTranslation();
  const { textGrowth } = useMissionLayout();
  const isLoud = quietMs === 0;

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
        <Unburnt style={{ transform: [{ scaleX: quietMs / MUTE_MS }] }} />
      </Fuse>
    </Strip>
  );
});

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

const Unburnt = styled.View`
  flex: 1;
  transform-origin: left;
  background-color: ${({ theme }) => theme.colors.quiet};
`;
