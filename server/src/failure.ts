/** Something that whoever runs the server can put right. The command prints it as one line. */
export class Failure extends Error {}

/** Node reports a refused connection to a name with several addresses with no message. */
export function reasonOf(error: unknown): string {
  const {message, code} = error as {message?: string; code?: string};
  return message || code || String(error);
}
