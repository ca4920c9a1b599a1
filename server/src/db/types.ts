import pg from 'pg';

const {builtins} = pg.types;

function exactInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) {
    throw new Error(
      `The database gave ${text}, which is not an exact integer.`,
    );
  }
  return value;
}

const parseMoment: (text: string) => Date = pg.types.getTypeParser(
  builtins.TIMESTAMPTZ,
);

/** Rows arrive as the API shows them: numbers, "2027-01-07" and ISO moments in UTC. */
export const types = new pg.TypeOverrides();
types.setTypeParser(builtins.INT8, exactInteger);
types.setTypeParser(builtins.NUMERIC, exactInteger);
types.setTypeParser(builtins.DATE, (text: string) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) =>
  parseMoment(text).toISOString(),
);
