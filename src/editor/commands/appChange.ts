import type { Node } from 'prosemirror-model';
import { Step, StepResult } from 'prosemirror-transform';

/**
 * Holds a place in the undo history for a change that the app made, perhaps across many documents. It changes no
 * text: when undo or redo plays it, the editor asks the app to take the change back or make it again.
 */
export class AppChangeStep extends Step {
  constructor(
    readonly id: number,
    readonly undone: boolean,
  ) {
    super();
  }

  apply(doc: Node): StepResult {
    return StepResult.ok(doc);
  }

  invert(): Step {
    return new AppChangeStep(this.id, !this.undone);
  }

  map(): Step {
    return this;
  }

  toJSON(): object {
    return { stepType: 'appChange', id: this.id, undone: this.undone };
  }
}
