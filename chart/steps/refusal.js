/** Faults in a step's input that a person can mend, one line for each. */
export class Refusal extends Error {
  constructor(faults) {
    super([faults].flat().join('\n'));
  }
}

/** The result of `step` or, if it refuses, of `onRefusal`, which is told why. */
export const unlessRefused = (step, onRefusal) => {
  try {
    return step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return onRefusal(error.message);
  }
};
