import {randomUUID as id} from 'node:crypto';
import {selectToday} from '../../../src/store/selectors/session';
import {nextDayChosen} from '../../../src/store/state/session';
import {someTrade} from './trade';

const hourMs = 3_600_000;

/** What may happen next to a phone at work, each as often as its weight. */
export function happenings({server, phone, stall, dice, auditor, weather}) {
  async function save(items) {
    const taps = dice.chance(15) ? 2 : 1;
    await Promise.any(
      Array.from({length: taps}, () => phone.do.saveTogether(items)),
    ).catch(({errors}) => Promise.reject(errors[0]));
    items.forEach(item => auditor.savedIds.add(item.request.id));
  }

  async function dealWithRefusal() {
    // A copy still in the air might be let in after the refusal was heard.
    await phone.link.drained();
    const entry = dice.pick(
      phone.queue.filter(each => each.sync === 'refused'),
    );
    if (entry?.command.request.category === 'transfer') {
      await phone.do.save('cashEntry', {
        ...entry.command.request,
        amountCents: 1,
      });
    } else if (entry && dice.chance(50)) {
      await phone.do.retry([entry.id]);
    } else if (entry) {
      auditor.discardedIds.add(entry.id);
      await phone.do
        .discard(entry.id)
        .catch(() => auditor.discardedIds.delete(entry.id));
    }
  }

  async function closeDay() {
    const {day, lines} = await stall.get('/settlements/preview');
    const counted = lines.map(line => ({
      ...line,
      countedCents: line.expectedCents - dice.below(3),
    }));
    await stall.owner.post(`/stalls/${stall.id}/settlements`, {
      id: id(),
      day,
      lines: counted,
    });
  }

  async function decide() {
    const approval =
      phone.email === stall.ownerEmail && dice.pick(phone.waitingApprovals);
    if (approval) {
      await phone.do.call(dice.chance(75) ? 'approve' : 'decline', {
        params: {id: approval.id},
      });
    }
  }

  async function expireToken() {
    const {token} = await phone.device.vault.read();
    await server.client(token).delete('/auth/sessions/current');
  }

  async function changeRoles() {
    if (phone.email !== stall.ownerEmail) {
      await stall.patch(`/members/${phone.memberId}`, {
        roles: ['sales', dice.pick(['cashier', 'stock'])],
      });
    }
  }

  const isCashier = () => !phone.mirror.head.stall.roles.includes('stock');
  return [
    [36, () => save(someTrade(phone, dice, auditor.isFree))],
    [
      20,
      () =>
        save(
          auditor.tracer(
            phone,
            isCashier() && dice.chance(40) ? 'cashEntry' : 'ticket',
            1 + dice.below(50),
          ),
        ),
    ],
    [4, () => phone.goOffline()],
    [12, () => weather(phone)],
    [5, () => phone.kill().then(() => phone.start())],
    [3, () => (phone.device.skewMs = (dice.below(480) - 240) * hourMs)],
    [2, () => server.clock.advance(dice.below(14) * hourMs)],
    [
      2,
      () =>
        phone.engine.store.dispatch(nextDayChosen(selectToday(phone.state))),
    ],
    [5, dealWithRefusal],
    [2, closeDay],
    [8, decide],
    [2, expireToken],
    [1, changeRoles],
  ].flatMap(([weight, happening]) => Array(weight).fill(happening));
}
