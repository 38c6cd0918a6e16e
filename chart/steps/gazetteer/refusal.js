/** Faults in a step's input that a person can mend, one line for each. */
export class Refusal extends Error {
  constructor(faults) {
    super([faults].flat().join('\n'));
  }
}

/** Runs a command, and prints a refusal without a stack trace. */
export const runCommand = async (command) => {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
};

/** The result of `step` or, if it refuses, of `onRefusal`, which is told why. */
export const unlessRefused = (step, onRefusal) => {
  try {
    return step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return onRefusal(error.message);
  }
};
