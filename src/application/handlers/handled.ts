import type { Result } from '../../domain/result';
import type { State } from '../state';

/** The next state, or why the action was refused. */
export type Handled = Result<State>;
