import { sessionOf } from '../phone/notifications';
import type { Phone } from '../phone/phone';
import { edited, type AlarmEdit } from './alarms';
import { armedRings, checkCaps, checkSpeaker, promisedRings } from './alertChecks';
import type { Books } from './books';
import { createDoubt, type Topic } from './doubt';
import { blankEvidence, liveAlerts, presentIn, wakes } from './evidence';
import type { Inquiry } from './inquiry';
import { reviewDelivery } from './onDelivery';
import { reviewLeaving } from './onLeaving';
import { reviewAlerts, reviewRecords } from './onRest';
import {
  withAcknowledged,
  withPassedRings,
  withRestartedSnoozes,
  withTimePutBack,
} from './passage';
import { broken, count, type Score, type Violation } from './verdict';
import { isUnfinished, type View } from './view';

export type Oracle = ReturnType<typeof createOracle>;

/** Watches the sleeper, the phone and the screen, and holds the app to its promises. */
export function createOracle(phone: Phone, score: Score) {
  const { time, center } = phone;
  const doubt = createDoubt();
  const evidence = blankEvidence(phone);
  const inquiry: Inquiry = { doubt, evidence, score, hold };
  let violation: Violation | undefined;
  let timeWasChanged = false;

  function hold(finding: Violation | undefined, excuse?: string) {
    if (finding && excuse) count(score.excused, excuse);
    else violation ??= finding;
  }

  function catchUp() {
    evidence.earliestClock = Math.min(evidence.earliestClock, time.now);
    evidence.latestClock = Math.max(evidence.latestClock, time.now);
    const isCalm = doubt.isSettled() && !timeWasChanged;
    if (isCalm && doubt.all()[0]!.armed.every(({ at }) => at > time.now)) return;
    doubt.note((books) => withPassedRings(books, time));
    if (timeWasChanged) doubt.note((books) => withTimePutBack(books, time));
  }

  function attempt(topic: Topic, change: (books: Books) => Books) {
    catchUp();
    doubt.attempt(topic, change);
    // What the change removes may be disarmed, even if the change itself is then lost.
    const { armed } = withPassedRings(doubt.all()[0]!, time);
    doubt.note((books) => ({ ...books, armed }));
  }

  function opening() {
    const alarmsInTray = [...center.tray.values()].filter(wakes);
    evidence.visit = {
      reviewed: false,
      inTray: new Set(alarmsInTray.map(({ request }) => sessionOf(request))),
    };
    evidence.alertsBefore = liveAlerts(phone);
    evidence.failures.clear();
    catchUp();
    // An app that finds notifications off counts nothing as armed from then on.
    if (center.permission !== 'granted') doubt.note((books) => ({ ...books, armed: [] }));
  }

  function review(view: View) {
    catchUp();
    const sessions = Object.values(view.recent);
    const alerts = liveAlerts(phone);
    evidence.unfinished = sessions.filter(isUnfinished);
    if (timeWasChanged) doubt.note((books) => withRestartedSnoozes(books, evidence));
    if (view.readable) reviewRecords(inquiry, view);
    reviewAlerts(inquiry, view, alerts);
    hold(checkSpeaker(view, evidence) ?? checkCaps(phone));

    for (const { id, state } of sessions) evidence.seen.set(id, state);
    evidence.alertsBefore = alerts;
    evidence.visit!.reviewed = true;
    if (!view.readable || !view.saved) return;
    doubt.note((books) =>
      withAcknowledged(books, view, armedRings(books, alerts, evidence), time.now),
    );
    Object.assign(evidence, {
      heard: new Map(),
      earliestClock: time.now,
      latestClock: time.now,
      readFailed: false,
    });
    // An unfinished session that lies ahead loses its report only once it is missed.
    timeWasChanged &&= evidence.unfinished.length > 0;
  }

  function leave(sessions = evidence.unfinished) {
    if (!evidence.visit) return;
    evidence.unfinished = sessions.filter(isUnfinished);
    catchUp();
    reviewLeaving(inquiry);
    evidence.visit = null;
  }

  phone.onEvent((event) => {
    if (event.type === 'delivery') {
      reviewDelivery(inquiry, event.delivery);
    } else if (event.type === 'failure') {
      count(score.lived, `failed calls: ${event.kind}`);
      evidence.failures.add(event.kind);
      evidence.readFailed ||= event.kind === 'read';
    } else {
      leave();
      doubt.widen();
    }
  });

  return {
    opening,
    attempt,
    review,
    leave,
    edit: (edit: AlarmEdit) =>
      attempt('alarms', (books) => ({
        ...books,
        alarms: edited(books.alarms, edit, presentIn(books, evidence)),
      })),
    /** The app said that a change did not work. It may say so only after a failure. */
    refused(topic: Topic) {
      if (evidence.failures.size === 0) hold(broken('kept', `A change of ${topic} was refused`));
      doubt.widen(topic);
    },
    timeChanged() {
      timeWasChanged = true;
    },

    violation: () => violation,
    books: () => doubt.current()[0]!,
    isSure: doubt.isSettled,
    nextRingAt: () => Math.min(...promisedRings(doubt.all()[0]!, evidence).map(({ at }) => at)),
  };
}
