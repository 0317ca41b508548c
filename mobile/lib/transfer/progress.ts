/** Receives the completed share of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
