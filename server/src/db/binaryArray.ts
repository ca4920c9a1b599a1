// PostgreSQL counts days and microseconds from here.
const epochMs = Date.UTC(2000, 0, 1);
const sinceEpochMs = (text: string) => Date.parse(text) - epochMs;

interface ElementType {
  oid: number;
  /** The size of every value. A type without one travels as text. */
  bytes?: number;
  /** Gives the offset after what it wrote. */
  write(into: Buffer, value: never, at: number): number;
}

const writeText = (into: Buffer, text: string, at: number) =>
  at + into.write(text, at);

const elementTypes = {
  boolean: {
    oid: 16,
    bytes: 1,
    write: (into, value: boolean, at) => into.writeUInt8(Number(value), at),
  },
  bigint: {
    oid: 20,
    bytes: 8,
    write: (into, value: number, at) => into.writeBigInt64BE(BigInt(value), at),
  },
  integer: {
    oid: 23,
    bytes: 4,
    write: (into, value: number, at) => into.writeInt32BE(value, at),
  },
  text: {oid: 25, write: writeText},
  date: {
    oid: 1082,
    bytes: 4,
    write: (into, day: string, at) =>
      into.writeInt32BE(Number(BigInt(sinceEpochMs(day)) / 86_400_000n), at),
  },
  timestamptz: {
    oid: 1184,
    bytes: 8,
    write: (into, moment: string, at) =>
      into.writeBigInt64BE(BigInt(sinceEpochMs(moment)) * 1000n, at),
  },
  uuid: {
    oid: 2950,
    bytes: 16,
    write: (into, id: string, at) =>
      at + into.write(id.replaceAll('-', ''), at, 'hex'),
  },
  // The first byte is the version of the format.
  jsonb: {
    oid: 3802,
    write: (into, json: string, at) =>
      writeText(into, json, into.writeUInt8(1, at)),
  },
} satisfies Record<string, ElementType>;

export type TypeName = keyof typeof elementTypes;

/**
 * An array as `array_recv` reads it, for a parameter; pg sends a Buffer in binary.
 * Parsing the same values from text would take a quarter of the embedded database's time.
 */
export function binaryArray(name: TypeName, given: unknown[]): Buffer {
  const {oid, bytes, write}: ElementType = elementTypes[name];
  const values =
    name === 'jsonb' ? given.map(value => JSON.stringify(value)) : given;
  let size = 20;
  for (const value of values) {
    size += 4 + (bytes ?? Buffer.byteLength((value as string) ?? '') + 1);
  }
  const array = Buffer.allocUnsafe(size);
  let at = 0;
  // One dimension, which may hold nulls, and is counted from 1.
  for (const word of [1, 1, oid, values.length, 1]) {
    at = array.writeInt32BE(word, at);
  }
  for (const value of values) {
    if (value === null || value === undefined) {
      at = array.writeInt32BE(-1, at);
    } else {
      const end = write(array, value as never, at + 4);
      array.writeInt32BE(end - at - 4, at);
      at = end;
    }
  }
  return array.subarray(0, at);
}
