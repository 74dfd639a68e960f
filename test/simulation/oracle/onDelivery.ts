// The checks made as the phone delivers a notification, or fails to.
import { sessionOf, SYSTEM_TONE } from '../phone/notifications';
import type { Delivery } from '../phone/phone';
import { covers } from './alertChecks';
import { wantedAt, type Books } from './books';
import { wakes } from './evidence';
import * as excuses from './excuses';
import type { Inquiry } from './inquiry';
import { broken, count } from './verdict';

function hindranceOf(delivery: Delivery) {
  if ('hindrance' in delivery) return delivery.hindrance;
  return delivery.firesAt > delivery.dueAt ? 'inexactAlarms' : undefined;
}

export function reviewDelivery({ doubt, evidence, score, hold }: Inquiry, delivery: Delivery) {
  if (!wakes(delivery)) return;
  const id = sessionOf(delivery.request)!;
  const versions = doubt.all();
  const hindrance = hindranceOf(delivery);
  const due = versions[0]!.armed.filter(({ at }) => covers([delivery], at));
  const rings = new Set(due.map((ring) => ring.id)).size;
  if (rings > 0)
    count(hindrance ? score.hindered : score.lived, hindrance ?? 'rings on time', rings);
  if (hindrance === 'trayFull')
    hold(broken('kept', `${id} found the tray full`), excuses.forFullTray(evidence));
  if (!('sound' in delivery)) return;

  if (!evidence.heard.has(id)) evidence.heard.set(id, delivery.dueAt);
  if (delivery.sound === SYSTEM_TONE) hold(broken('armed', `${id} has no alarm sound`));
  const isLive = (books: Books) =>
    !books.completed.has(id) &&
    (books.reported.has(id) ||
      evidence.seen.has(id) ||
      wantedAt(books, id, evidence.phone.time.zone) !== null);
  if (versions.every(isLive)) return;
  hold(
    broken('silent', `${id} sounded`),
    versions.some(isLive) ? excuses.CHANGE_CUT_SHORT : excuses.forEndedRing(evidence),
  );
}
