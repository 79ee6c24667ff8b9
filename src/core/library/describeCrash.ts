const MOST_FRAMES = 20;
/** V8 and Hermes write `at name (file:line:column)`; Safari and Firefox write `name@file:line:column`. */
const FRAME =
  /^\s*(?:at (?:async |new )?(?:([\w$.<>]+) )?|([\w$.<>]*)@).*?([\w.-]+\.(?:\w*bundle|js|ts)\w*).*?(:\d+:\d+)\)?$/;

/** The kind of error and where in the code it arose. Its message is left out, since that may quote the writer. */
export function describeCrash(error: unknown, at: Date): string {
  if (!(error instanceof Error)) return `${at.toISOString()} A thrown ${typeof error}`;
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const frames = lines.flatMap((line) => {
    const [, name, otherName, file, place] = FRAME.exec(line.slice(0, 500)) ?? [];
    return file ? `  ${name || otherName || 'anonymous'} ${file}${place}` : [];
  });
  return [`${at.toISOString()} ${error.name}`, ...frames.slice(0, MOST_FRAMES)].join('\n');
}
