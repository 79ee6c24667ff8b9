import type { ReadContext } from './format';

type Pause = ReadContext['pause'];

/** The pause for one stage of a job: the stage's progress from 0 to 1 is reported between `from` and `to`. */
export function during(pause: Pause, from: number, to: number): Pause {
  return (progress) => pause(from + progress * (to - from));
}
