import * as ledger from '@steelyard/ledger';
import * as z from 'zod';

const endpoints = Object.entries<ledger.Endpoint>(ledger.endpoints);

const capital = (name: string) => name[0]!.toUpperCase() + name.slice(1);
const pointer = (id: string) => `#/components/schemas/${id}`;

/** A schema goes by the name under which the ledger exports it, or else by its call's. */
const names = new Map<z.ZodType, string>([
  ...endpoints.flatMap(([name, {body, reply}]) => [
    ...(body ? [[body, `${name}Request`] as const] : []),
    ...(reply ? [[reply, `${name}Reply`] as const] : []),
  ]),
  ...Object.entries<unknown>(ledger)
    .filter(
      (entry): entry is [string, z.ZodObject] =>
        entry[1] instanceof z.ZodObject,
    )
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([name, schema]) => [schema, name] as const),
]);

const idOf = (schema: z.ZodType) => capital(names.get(schema)!);
const ref = (schema: z.ZodType) => ({schema: {$ref: pointer(idOf(schema))}});

/** The given schemas, and the named ones that they refer to. */
function components(io: 'input' | 'output', roots: z.ZodType[]) {
  const registry = z.registry<{id: string}>();
  names.forEach((_, schema) => registry.add(schema, {id: idOf(schema)}));
  const {schemas} = z.toJSONSchema(registry, {
    io,
    uri: pointer,
    unrepresentable: 'any',
    override({jsonSchema}) {
      // A later release may add fields to a reply.
      if (jsonSchema.additionalProperties === false) {
        delete jsonSchema.additionalProperties;
      }
      if (
        jsonSchema.minimum === Number.MIN_SAFE_INTEGER &&
        jsonSchema.maximum === Number.MAX_SAFE_INTEGER
      ) {
        delete jsonSchema.minimum;
        delete jsonSchema.maximum;
      }
    },
  });
  const used = new Set(roots.map(idOf));
  for (const id of used) {
    for (const [, other] of JSON.stringify(schemas[id]).matchAll(
      /schemas\/(\w+)"/g,
    )) {
      used.add(other!);
    }
  }
  return Object.fromEntries(
    [...used]
      .sort()
      .map(id => [id, {...schemas[id], $schema: undefined, $id: undefined}]),
  );
}

function parameters({path, query}: ledger.Endpoint) {
  const {properties = {}, required = []} = query
    ? z.toJSONSchema(query, {io: 'input'})
    : {};
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: {type: 'string', format: 'uuid'},
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function whoMayCall({access, method}: ledger.Endpoint) {
  switch (access) {
    case 'public':
      return 'Needs no token.';
    case 'user':
      return 'For anyone who is signed in.';
    case 'member':
      return `For members of the stall, as far as their roles let them ${method === 'GET' ? 'read' : 'write'}.`;
    default:
      return `Roles: ${ledger.roles.filter(role => ledger.can([role], access)).join(', ')}.`;
  }
}

function operation(operationId: string, endpoint: ledger.Endpoint) {
  const {
    summary,
    path,
    access,
    body,
    upload,
    reply,
    download,
    status = 200,
  } = endpoint;
  const sent = upload
    ? {'application/octet-stream': {}}
    : body && {'application/json': ref(body)};
  const content = download
    ? {[download.mediaType]: {}}
    : reply && {'application/json': ref(reply)};
  const replays = status === 201 && access !== 'public';
  return {
    operationId,
    summary,
    description: whoMayCall(endpoint),
    tags: [/^(?:\/stalls\/:stallId)?\/([\w-]+)/.exec(path)![1]],
    ...(access === 'public' && {security: []}),
    parameters: parameters(endpoint),
    requestBody: sent && {required: true, content: sent},
    responses: {
      ...(replays && {
        200: {
          description: 'It was sent before, and nothing has changed.',
          content,
        },
      }),
      [status]: {description: 'Done.', content},
      default: {$ref: '#/components/responses/Problem'},
    },
  };
}

/** The API's description, from the table that the server's routes are made of. */
export function openApiDocument() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [name, endpoint] of endpoints) {
    const methods = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    methods[endpoint.method.toLowerCase()] = operation(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Steelyard',
      version: '1',
      description:
        'Money is in whole cents, and a quantity is a decimal string. api.md has the conventions and errors.',
      license: {name: 'MIT', identifier: 'MIT'},
    },
    servers: [{url: 'http://127.0.0.1:4870/api/v1'}],
    security: [{token: []}],
    paths,
    components: {
      securitySchemes: {token: {type: 'http', scheme: 'bearer'}},
      responses: {
        Problem: {
          description: 'Refused. `code` says why.',
          content: {'application/problem+json': ref(ledger.problem)},
        },
      },
      schemas: {
        ...components(
          'input',
          endpoints.flatMap(([, {body}]) => body ?? []),
        ),
        ...components('output', [
          ledger.problem,
          ...endpoints.flatMap(([, {reply}]) => reply ?? []),
        ]),
      },
    },
  };
}
