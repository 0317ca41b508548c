/** The timing of a change of state. Reanimated skips it when the system's Reduce Motion setting is on. */
export const TRANSITION_TIMING = { duration: 180 };

/** The timing of the response to a touch. */
export const PRESS_TIMING = { duration: 90 };
