import type { UnavailableReason } from './library';

export class ProjectUnavailable extends Error {
  constructor(readonly reason: UnavailableReason) {
    super(`The project is unavailable: ${reason}`);
    this.name = 'ProjectUnavailable';
  }
}

/** Storage that fails to answer is as good as damaged, for now. */
export function reasonOf(error: unknown): UnavailableReason {
  return error instanceof ProjectUnavailable ? error.reason : 'damaged';
}
