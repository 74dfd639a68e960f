import { setImmediate } from 'node:timers';

// Taken now, so that a test's fake timers cannot replace it.
const onNextTurn = setImmediate;

/** Lets every promise chain that waits on no timer run to its end. */
export const settle = () => new Promise<void>((resolve) => onNextTurn(resolve));
