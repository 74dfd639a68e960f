import { count, type Score } from '../oracle/verdict';
import * as alarmSteps from './alarmSteps';
import * as dataSteps from './dataSteps';
import { APP_DIED, type Hands } from './hands';
import type { Step, Visit } from './life';
import { crossBorder } from './phoneDeeds';
import { alreadyUp, finishMission, getUp, linger, snooze, startMission } from './wakeSteps';

/** Gives false if there was nothing to do it to. */
type Act = (hands: Hands, step: never) => unknown;

const WHILE_RINGING: Record<string, Act> = {
  snooze,
  startMission,
  finishMission,
  linger,
  crossBorder,
  getUp,
};
const AFTER_GETTING_UP: Record<string, Act> = { ...alarmSteps, ...dataSteps, alreadyUp };

async function take(hands: Hands, step: Step, score: Score) {
  if (step.type in AFTER_GETTING_UP) await getUp(hands);
  const act = WHILE_RINGING[step.type] ?? AFTER_GETTING_UP[step.type]!;
  if ((await act(hands, step as never)) === false) return;
  count(score.lived, step.type);
  await hands.look();
}

/** Opens the app, does some things in it and leaves, unless it is killed first. */
export async function payVisit(hands: Hands, visit: Visit, score: Score) {
  const { phone, oracle } = hands;
  const { failureRates, kill } = visit;
  const { tray } = phone.center;
  if (visit.by === 'iconAfterSwiping') tray.clear();
  const parts = [
    () =>
      hands.open(visit.by === 'tap' ? [...tray.values()].at(-1) : undefined, visit.startsHidden),
    ...visit.steps.map((step) => () => take(hands, step, score)),
  ];

  try {
    phone.bridge.suffer({ failureRates });
    for (const [index, part] of parts.entries()) {
      if (kill?.inPart === index) phone.bridge.suffer({ failureRates, killAtStep: kill.atStep });
      await part();
    }
  } catch (error) {
    if (error !== APP_DIED) throw error;
    count(score.lived, 'killed at an await');
  }

  phone.bridge.suffer({});
  if (visit.leave === 'kill') phone.kill();
  phone.setForeground(false);
  await phone.settle();
  oracle.leave(Object.values(hands.state().sessions));
}
