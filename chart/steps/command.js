import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { Refusal } from './refusal.js';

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

/** A path as it was typed. npm runs commands from the project's root, wherever it is called. */
export const typedPath = (path) => resolve(process.env.INIT_CWD ?? '', path);

/** The folder that is a command's only argument. Anything else is refused with its `usage`. */
export const folderArgument = (usage, { isOptional = false } = {}) => {
  const { positionals, values: options } = parseArgs({ strict: false });
  const [folder, ...others] = positionals;
  const isMissing = folder === '' || (folder === undefined && !isOptional);
  if (isMissing || others.length > 0 || Object.keys(options).length > 0) {
    throw new Refusal(`Usage: ${usage}`);
  }
  return folder && typedPath(folder);
};
