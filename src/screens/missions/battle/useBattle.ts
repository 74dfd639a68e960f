import { useEffect, useState } from 'react';
import { selectLeadCreature } from '../../../application/selectors/progress';
import { STARTER_SPECIES_ID } from '../../../domain/creatures/species';
import type { Move } from '../../../domain/creatures/moves';
import {
  playTurn,
  winnerOf,
  type Battle,
  type Side,
  type Turn,
} from '../../../domain/missions/battle';
import { findWild, startBattle, type Contender } from '../../../domain/missions/encounter';
import { useServices } from '../../../hooks/useRuntime';
import { useSelector } from '../../../hooks/useSelector';
import { useHandler } from '../hooks/useHandler';
import type { MissionViewProps } from '../MissionViewProps';

/** The battle as far as it has been shown, with the blows of the latest turn. */
export interface BattleScene extends Partial<Pick<Turn, 'attack' | 'reply'>> {
  battle: Battle;
  winner?: Side;
  isRematch?: boolean;
}

interface BattlePlay {
  scene: BattleScene;
  /** A turn is being shown, and moves are ignored. */
  busy: boolean;
  play: (move: Move) => void;
}

export const BLOW_MS = 420;
const VICTORY_MS = 1200;
const DEFEAT_MS = 1800;

const STARTER: Contender = { speciesId: STARTER_SPECIES_ID, level: 1 };

export function useBattle({
  config: { difficulty },
  mode,
  onInteract,
  onFail,
  onComplete,
}: MissionViewProps<'battle'>): BattlePlay {
  const { clock, lifecycle, random } = useServices();
  const ownLead = useSelector(selectLeadCreature);
  const [opening] = useState(() => {
    const lead = mode === 'wake' && ownLead ? ownLead : STARTER;
    return startBattle({ lead, wild: findWild(lead, random) }, difficulty, random);
  });
  const [scene, setScene] = useState<BattleScene>({ battle: opening });
  const [turn, setTurn] = useState<Turn | null>(null);

  useEffect(() => {
    if (!turn) return undefined;
    const { attack, reply, after: battle } = turn;
    const winner = winnerOf(battle);
    const waits: (() => void)[] = [];
    let elapsed = 0;
    const then = (wait: number, beat: () => void): void =>
      void waits.push(clock.after((elapsed += wait), beat));

    if (reply) then(BLOW_MS, () => setScene({ battle, attack, reply }));
    then(BLOW_MS, () => {
      if (winner) setScene({ battle, attack, reply, winner });
      else setTurn(null);
      if (winner === 'wild') onFail('battleLost');
    });
    if (winner === 'lead') {
      const victory = {
        leadSpeciesId: battle.lead.species.id,
        wildSpeciesId: battle.wild.species.id,
        difficulty,
      };
      then(VICTORY_MS, () => onComplete(victory));
      // Locking the phone stops the timers, and must not leave a won battle ringing.
      waits.push(lifecycle.onChange(() => onComplete(victory)));
    } else if (winner === 'wild') {
      // The same opponent again, so that what the sleeper just learned still holds.
      then(DEFEAT_MS, () => {
        setScene({ battle: opening, isRematch: true });
        setTurn(null);
      });
    }
    return () => waits.forEach((cancel) => cancel());
  }, [clock, difficulty, lifecycle, onComplete, onFail, opening, turn]);

  const play = useHandler((move: Move) => {
    onInteract();
    if (turn) return;
    const next = playTurn(scene.battle, move);
    setTurn(next);
    setScene({ battle: next.attack.after, attack: next.attack });
  });

  return { scene, busy: turn !== null, play };
}
