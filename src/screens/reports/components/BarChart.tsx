import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { Text } from '../../../components/common/Text';
import { axisTop } from '../logic/chartScale';

export interface Bar {
  /** Spoken. */
  name: string;
  /** Written under it, if anything. */
  tick: string;
  value: number | null;
  missed?: boolean;
}

interface Props {
  bars: readonly Bar[];
  height: number;
  /** The axis counts in whole ones of these. */
  unit: number;
  word: (value: number) => string;
  /** Shown under the chart, and spoken before its values. */
  summary: string;
}

const HEADROOM = 14;
const FOOTROOM = 20;
const SHORTEST_BAR = 3;
const GRID_SHARES = [1, 0.5, 0];

export function BarChart({ bars, height, unit, word, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, fonts } = useTheme();
  const top = axisTop(Math.max(...bars.map(({ value }) => value ?? 0)), unit);
  const floor = height - FOOTROOM;
  const rise = (value: number): number => (value / top) * (floor - HEADROOM);
  // In percent, so that the chart is drawn without first being measured.
  const across = (slots: number): string => `${(slots / bars.length) * 100}%`;
  const spoken = bars.flatMap(({ name, value, missed }) => {
    if (value !== null) return `${name}: ${word(value)}`;
    return missed ? `${name}: ${t('reports.marks.missed')}` : [];
  });

  return (
    <Body accessible role="img" aria-label={`${summary} ${spoken.join('; ')}`}>
      <Plot>
        <Canvas>
          <Svg width="100%" height={height}>
            {GRID_SHARES.map((share) => {
              const y = floor - rise(top * share);
              return <Line key={share} x1={0} x2="100%" y1={y} y2={y} stroke={colors.divider} />;
            })}
            {bars.map(({ value, missed, tick }, index) => {
              const tall = value === null ? 0 : Math.max(SHORTEST_BAR, rise(value));
              const label = {
                x: across(index + 0.5),
                textAnchor: 'middle',
                fontFamily: fonts.medium,
              } as const;
              return [
                tall > 0 && (
                  <Rect
                    key="bar"
                    x={across(index + 0.18)}
                    y={floor - tall}
                    width={across(0.64)}
                    height={tall}
                    rx={Math.min(tall / 2, 5, 60 / bars.length)}
                    fill={colors.control}
                  />
                ),
                missed && (
                  <SvgText
                    key="missed"
                    {...label}
                    y={floor - tall - 4}
                    fontSize={15}
                    fill={colors.error}
                  >
                    ×
                  </SvgText>
                ),
                tick !== '' && (
                  <SvgText key="tick" {...label} y={height - 4} fontSize={11} fill={colors.quiet}>
                    {tick}
                  </SvgText>
                ),
              ];
            })}
          </Svg>
        </Canvas>
        <Axis>
          {GRID_SHARES.map((share) => (
            <Text key={share} variant="tiny" tone="quiet" maxFontSizeMultiplier={1.3}>
              {share === 0 ? 0 : word(top * share)}
            </Text>
          ))}
        </Axis>
      </Plot>
      <Text variant="caption" tone="quiet">
        {summary}
      </Text>
    </Body>
  );
}

const Body = styled.View`
  gap: 12px;
  margin-top: -${({ theme }) => theme.space.sm}px;
`;

const Plot = styled.View`
  flex-direction: row;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const Canvas = styled.View`
  flex: 1;
`;

const Axis = styled.View`
  justify-content: space-between;
  padding: ${HEADROOM - 7}px 0 ${FOOTROOM - 7}px;
`;
