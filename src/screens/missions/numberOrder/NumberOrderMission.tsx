import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { dealNumbers, tapNumber } from '../../../domain/missions/numberOrder';
import type { Instant } from '../../../domain/time/types';
import { useServices } from '../../../hooks/useRuntime';
import { CellGrid, smallestGrid } from '../components/CellGrid';
import { Instruction } from '../components/Instruction';
import { MissionFrame } from '../components/MissionFrame';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHandler } from '../hooks/useHandler';
import { useMissionLayout } from '../hooks/useMissionLayout';
import type { MissionViewProps } from '../MissionViewProps';
import { EmptyCell, NumberKey, type NumberLook } from './NumberKey';

const DOUBLE_TAP_MS = 400;

export function NumberOrderMission({
  config: { count },
  onInteract,
  onFail,
  onComplete,
}: MissionViewProps<'numberOrder'>): ReactElement {
  const { t } = useTranslation();
  const { clock, random } = useServices();
  const { space, size } = useTheme();
  const { controlsWidth } = useMissionLayout();
  const [board, setBoard] = useState(() => dealNumbers(count, random));
  const [slip, setSlip] = useState<{ number: number; at: Instant } | null>(null);

  const tap = useHandler((number: number) => {
    onInteract();
    const at = clock.now();
    const next = tapNumber(board, number);
    if (next === board || (number === slip?.number && at - slip.at < DOUBLE_TAP_MS)) return;
    const wrong = next.mistakes > board.mistakes;
    setBoard(next);
    setSlip(wrong ? { number, at } : null);
    if (wrong) onFail('wrongNumber');
    if (next.reached === count) onComplete();
  });

  const lookOf = (number: number): NumberLook => {
    if (number === slip?.number) return 'wrong';
    return number <= board.reached ? 'cleared' : 'waiting';
  };
  const remark = slip
    ? t('missions.numberOrder.wrong')
    : t('missions.numberOrder.next', { number: Math.min(count, board.reached + 1) });
  useAnnouncement(remark, board);

  return (
    <MissionFrame
      anchor="middle"
      progress={{ done: board.reached, total: count, segments: 1 }}
      controlsHeight={{
        min: smallestGrid(board.columns, space.sm, size.target),
        max: controlsWidth,
      }}
      prompt={
        <Instruction
          title={t('missions.numberOrder.instruction', { last: count })}
          remark={remark}
          verdict={slip && 'wrong'}
        />
      }
    >
      <CellGrid
        columns={board.columns}
        gap={space.sm}
        mistakes={board.mistakes}
        cells={board.cells.map((number, cell) =>
          number === null ? (
            <EmptyCell key={cell} />
          ) : (
            <NumberKey
              key={cell}
              number={number}
              look={lookOf(number)}
              large={controlsWidth / board.columns > 80}
              onTap={tap}
            />
          ),
        )}
      />
    </MissionFrame>
  );
}
