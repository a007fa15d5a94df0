import type { NewEvent } from '../activity';
import { listTransitionEvents } from './events';
import {
  applyUserChoice,
  expireOverride,
  getSelectedMode,
  isRestoreSkipped,
} from './manualOverride';
import { updatePresence } from './presence';
import { planRingerWrite, takeSnapshot } from './ringer';
import { updateRingThrough } from './ringThrough';
import { schedulePositionCheck } from './schedule';
import type { AutomationState, RunContext } from './state';

export type Transition = {
  /** `state.pendingMode` is the mode to write, or `null` if the ringer stays as it is. */
  state: AutomationState;
  events: NewEvent[];
};

/** Makes every decision of one run. */
export function computeTransition(previous: AutomationState, context: RunContext): Transition {
  // The user's choice comes first: it was made during the sessions that this run may end.
  let state = applyUserChoice(previous, context);

  state = updatePresence(state, context);
  state = schedulePositionCheck(state, context);

  const isSkipped = isRestoreSkipped(state, previous.sessions, context);
  state = expireOverride(state, previous.sessions, context);
  state = takeSnapshot(state, context);
  state = updateRingThrough(state, context);
  state = planRingerWrite(state, getSelectedMode(context), context);

  return { state, events: listTransitionEvents(previous, state, isSkipped, context) };
}
