import {endpoints, type Endpoint} from '@steelyard/ledger';
import {
  callByName,
  type AnyArgs,
  type ArgList,
  type CallName,
  type Reply,
} from '../../services/backend';
import type {Engine} from '../Engine';
import {readsOutdated} from '../state/reads';
import {userRead} from '../state/session';

/** These are judged against the books, which must first have all that this device knows. */
const afterTheQueue: readonly CallName[] = [
  'createSettlement',
  'createStockTransfer',
];

export function callingActions(engine: Engine) {
  const {backend, store} = engine;
  const sendNow = async () => engine.openStall.sendNow();

  const isQueued = (id: unknown) =>
    !!engine.session.stallId &&
    engine.openStall.local.state.queue.some(entry => entry.id === id);

  async function showChange({path}: Endpoint) {
    if (path.startsWith('/stalls/')) {
      await engine.openStall.catchUp();
    } else if (path.startsWith('/me')) {
      const user = await backend.readMe({});
      store.dispatch(userRead(user));
    }
  }

  /** A call that needs a connection. It resolves once its change shows on the device. */
  async function call<Name extends CallName>(
    name: Name,
    ...[given]: ArgList<Name>
  ): Promise<Reply<Name>> {
    const args = (given ?? {}) as AnyArgs;
    const endpoint: Endpoint = endpoints[name];
    if (afterTheQueue.includes(name) || isQueued(args.params?.id)) {
      await sendNow();
    }
    const reply = await callByName(backend, name, args);
    if (endpoint.method !== 'GET') {
      // The change is made, so a signal lost now must not report it as failed.
      await showChange(endpoint).catch(() => {});
      store.dispatch(readsOutdated());
    }
    return reply as Reply<Name>;
  }

  return {call, sendNow};
}
