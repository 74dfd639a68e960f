import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { dealTiles } from '../../../domain/missions/colorTile';
import { useServices } from '../../../hooks/useRuntime';
import { CellGrid, smallestGrid } from '../components/CellGrid';
import { Instruction } from '../components/Instruction';
import { MissionFrame } from '../components/MissionFrame';
import type { Verdict } from '../components/Remark';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHandler } from '../hooks/useHandler';
import { useMissionLayout } from '../hooks/useMissionLayout';
import type { MissionViewProps } from '../MissionViewProps';
import { Tile } from './Tile';

/** Taps are ignored meanwhile: a double tap is harmless, and guessing is slower than looking. */
const PAUSE_MS: Record<Verdict, number> = { right: 350, wrong: 1200 };

export function ColorTileMission({
  config: { gridSize, rounds },
  onInteract,
  onFail,
  onComplete,
}: MissionViewProps<'colorTile'>): ReactElement {
  const { t } = useTranslation();
  const { clock, random } = useServices();
  const { space, size } = useTheme();
  const { controlsWidth, isCompact } = useMissionLayout();
  const [board, setBoard] = useState(() => dealTiles(gridSize, 0, random));
  const [won, setWon] = useState(0);
  const [mistakes, setMistakes] = useState(0);
  const [guess, setGuess] = useState<{ cell: number; verdict: Verdict } | null>(null);

  useEffect(() => {
    if (!guess || won === rounds) return undefined;
    return clock.after(PAUSE_MS[guess.verdict], () => {
      setBoard(dealTiles(gridSize, won, random));
      setGuess(null);
    });
  }, [clock, gridSize, guess, random, rounds, won]);

  const tap = useHandler((cell: number) => {
    onInteract();
    if (guess) return;
    if (cell === board.oddCell) {
      setGuess({ cell, verdict: 'right' });
      setWon(won + 1);
      if (won + 1 === rounds) onComplete();
    } else {
      setGuess({ cell, verdict: 'wrong' });
      setMistakes(mistakes + 1);
      onFail('wrongTile');
    }
  });

  const remark = t(`missions.colorTile.${guess?.verdict ?? 'hint'}`);
  useAnnouncement(guess ? remark : t('missions.progress', { done: won, total: rounds }));
  const gap = isCompact && gridSize > 4 ? space.xs : space.sm;

  return (
    <MissionFrame
      anchor="middle"
      progress={{ done: won, total: rounds, segments: rounds }}
      controlsHeight={{ min: smallestGrid(gridSize, gap, size.target), max: controlsWidth }}
      prompt={
        <Instruction
          title={t('missions.colorTile.instruction')}
          remark={remark}
          verdict={guess?.verdict}
        />
      }
    >
      <CellGrid
        columns={gridSize}
        gap={gap}
        mistakes={mistakes}
        cells={Array.from({ length: gridSize ** 2 }, (_, cell) => (
          <Tile
            key={cell}
            cell={cell}
            columns={gridSize}
            color={cell === board.oddCell ? board.oddColor : board.color}
            verdict={cell === guess?.cell ? guess.verdict : null}
            revealed={guess !== null && cell === board.oddCell}
            onTap={tap}
          />
        ))}
      />
    </MissionFrame>
  );
}
