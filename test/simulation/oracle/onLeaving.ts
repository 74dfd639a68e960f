// The checks made when the phone is locked or the app dies, and the phone is left to itself.
import { abandonedSession, covers, promisedRings, soundsWithinAMinute } from './alertChecks';
import { wantedAt } from './books';
import { liveAlerts, type Alert } from './evidence';
import * as excuses from './excuses';
import { inEvery, type Inquiry } from './inquiry';
import { broken } from './verdict';

/** A launch that is killed may not have renewed the follow-ups, but must not have removed them. */
function reviewKilledLaunch({ doubt, evidence, hold }: Inquiry, alerts: readonly Alert[]) {
  const { now, zone } = evidence.phone.time;
  const ringing = [...evidence.heard.keys()].filter((id) =>
    doubt.all().every((books) => wantedAt(books, id, zone) !== null && !books.snoozes[id]),
  );
  if (ringing.length === 0 || soundsWithinAMinute(alerts, now)) return;
  const before = evidence.alertsBefore.filter(
    ({ ringId, dueAt }) => dueAt > now && ringing.includes(ringId),
  );
  hold(
    broken('insistent', `${ringing[0]} lost its follow-ups`),
    soundsWithinAMinute(before, now)
      ? excuses.forAbandonedSession(evidence)
      : excuses.KILLED_WHILE_OPENING,
  );
}

export function reviewLeaving(inquiry: Inquiry) {
  const { doubt, evidence, hold } = inquiry;
  const alerts = liveAlerts(evidence.phone);
  evidence.trayLeft = !evidence.phone.app() && evidence.phone.center.tray.size > 0;
  const earlierAlertsOf = (id: string) =>
    evidence.alertsBefore.filter(({ ringId }) => ringId === id);

  const disarmed = inEvery(doubt.all(), (books) =>
    promisedRings(books, evidence).find(
      ({ id, at }) => !covers(alerts, at) && covers(earlierAlertsOf(id), at),
    ),
  );
  if (disarmed) hold(broken('armed', `${disarmed.id} lost its alert`));

  if (!evidence.visit!.reviewed) return reviewKilledLaunch(inquiry, alerts);
  const left = inEvery(doubt.all(), (books) => abandonedSession(books, alerts, evidence));
  if (left)
    hold(broken('insistent', `${left.id} is left silent`), excuses.forAbandonedSession(evidence));
}
