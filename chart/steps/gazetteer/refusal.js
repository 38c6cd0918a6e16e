/** Faults in a step's input that a person can mend, one line for each. */
export class Refusal extends Error {
  constructor(faults) {
    super([faults].flat().join('\n'));
  }
}

/** Runs a command, and prints a refusal or a mistyped option or path without a stack trace. */
export const runCommand = async (command) => {
  try {
    await command();
  } catch (error) {
    const isMistyped = /^(ERR_PARSE_ARGS|ENOENT)/.test(error.code);
    if (!(error instanceof Refusal || isMistyped)) throw error;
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
