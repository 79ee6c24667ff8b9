import type { Pause } from './page';

const PAGES_BETWEEN_PAUSES = 10;

/** Reports one stage of a job as the stretch from `from` to `to` of its progress. */
export function stage(pause: Pause, from: number, to: number): Pause {
  return (progress) => pause(from + (to - from) * progress);
}

export function isPauseDue(pagesDone: number): boolean {
  return pagesDone % PAGES_BETWEEN_PAUSES === 0;
}
