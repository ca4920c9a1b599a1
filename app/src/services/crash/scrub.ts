const mostFrames = 50;
const longestFrame = 500;
/** Hermes writes `at name (address at path:line:column)`. */
const framePattern = /^\s+at ([\w$.<>? ]+) \(.*?([\w.-]+:\d+:\d+)\)$/;

function frames({stack = '', message}: Error): string[] {
  // The stack opens with the message, whose own lines may look like frames.
  const messageLines = String(message).split('\n').length;
  return stack
    .split('\n')
    .slice(messageLines, messageLines + mostFrames)
    .flatMap(line => {
      const frame = framePattern.exec(line.slice(0, longestFrame));
      return frame ? [`    at ${frame[1]} (${frame[2]})`] : [];
    });
}

/** Such as axios's ERR_NETWORK and ECONNABORTED. */
function errorCode(error: Error): string | undefined {
  const code = 'code' in error ? String(error.code) : '';
  return /^E[A-Z_]{2,40}$/.test(code) ? code : undefined;
}

/**
 * A new error that tells only what kind of fault happened, and where in the code.
 * No pattern can tell a customer's name from other words, so the whole message goes.
 */
export function scrub(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`Thrown ${typeof thrown}`);
  }
  const name = /^[A-Za-z]*Error$/.test(thrown.name) ? thrown.name : 'Error';
  const clean = new Error(errorCode(thrown) ?? name);
  clean.name = name;
  clean.stack = [String(clean), ...frames(thrown)].join('\n');
  return clean;
}
