import { accept } from '../../domain/result';
import type { Moment } from '../../domain/time/types';
import { isOpen } from '../../domain/wake/rules';
import { parseAlertId } from '../../notifications/alertId';
import type { PhoneAction } from '../actions';
import type { PhoneStatus, State } from '../state';
import { catchUp } from '../transitions/catchUp';
import { withDelivery, type Delivery } from '../transitions/deliveries';
import { attended, withWake } from '../transitions/wakeStatus';
import type { Handled } from './handled';

const withPhone = (state: State, changes: Partial<PhoneStatus>): State => ({
  ...state,
  phone: { ...state.phone, ...changes },
});

const deliveriesOf = (alertIds: readonly string[]): Delivery[] =>
  alertIds
    .map(parseAlertId)
    .flatMap(({ kind, at, sessionId }) => (sessionId && kind !== 'prompt' ? { sessionId, at } : []))
    .sort((a, b) => a.at - b.at);

function comeForward(
  state: State,
  { deliveredIds, tappedSessionId }: Extract<PhoneAction, { type: 'phone/foreground' }>,
  moment: Moment,
): State {
  const tap = tappedSessionId ? [{ sessionId: tappedSessionId, at: moment.now }] : [];
  const informed = [...deliveriesOf(deliveredIds), ...tap].reduce(
    (current, delivery) => withDelivery(current, delivery, moment),
    state,
  );
  // What was missed is decided first, since opening a session keeps it from being missed.
  const current = withPhone(catchUp(informed, moment), { foreground: true });
  const next = attended(current, moment.now, tappedSessionId ? 'notification' : 'icon');
  const tapped = next.sessions[tappedSessionId ?? ''];
  return tapped && !isOpen(tapped) ? withWake(next, { reportToShow: tapped.id }) : next;
}

export function handlePhone(state: State, action: PhoneAction, moment: Moment): Handled {
  switch (action.type) {
    case 'phone/foreground':
      return accept(comeForward(state, action, moment));
    case 'phone/background':
      return accept(withPhone(state, { foreground: false }));
    case 'phone/tick':
      return accept(catchUp(state, moment));
    case 'phone/alert': {
      const delivery = { sessionId: action.sessionId, at: moment.now };
      return accept(catchUp(withDelivery(state, delivery, moment), moment));
    }
    case 'phone/permission':
      return accept(withPhone(state, { notifications: action.notifications }));
  }
}
