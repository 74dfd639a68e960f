import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Text } from '../../../components/common/Text';
import { PHASE_KINDS, totalMs, type Phase, type PhaseKind } from '../../../domain/reports/phases';
import { useFormat } from '../../../hooks/useFormat';
import type { ColorToken } from '../../../theme/theme';

interface Props {
  phases: readonly Phase[];
}

/** They differ in height too, so that color is not the only sign. */
const LOOKS: Record<PhaseKind, { color: ColorToken; height: number }> = {
  ringing: { color: 'control', height: 12 },
  snoozing: { color: 'outline', height: 6 },
  mission: { color: 'text', height: 18 },
};

export function PhaseBar({ phases }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const totals = PHASE_KINDS.filter((kind) => totalMs(phases, kind) > 0).map((kind) => ({
    kind,
    name: t(`reports.detail.phases.${kind}`),
    span: format.span(totalMs(phases, kind)),
  }));

  return (
    <Body
      accessible
      role="img"
      aria-label={totals.map(({ name, span }) => `${name} ${span}`).join(', ')}
    >
      <Line>
        {phases.map(({ kind, ms }, index) => (
          <Stretch key={index} $kind={kind} style={{ flexGrow: ms }} />
        ))}
      </Line>
      <Legend>
        {totals.map(({ kind, name, span }) => (
          <View key={kind}>
            <Key>
              <Stretch $kind={kind} />
              <Text variant="caption" tone="quiet">
                {name}
              </Text>
            </Key>
            <Text variant="label">{span}</Text>
          </View>
        ))}
      </Legend>
    </Body>
  );
}

const Body = styled.View`
  gap: 12px;
  margin-top: ${({ theme }) => theme.space.md}px;
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 3px;
`;

const Key = styled(Line)`
  gap: 6px;
  margin-bottom: 2px;
`;

const Stretch = styled.View<{ $kind: PhaseKind }>`
  width: 6px;
  height: ${({ $kind }) => LOOKS[$kind].height}px;
  border-radius: 4px;
  background-color: ${({ theme, $kind }) => theme.colors[LOOKS[$kind].color]};
`;

const Legend = styled.View`
  flex-flow: row wrap;
  justify-content: space-between;
  gap: ${({ theme }) => theme.space.sm}px;
`;
