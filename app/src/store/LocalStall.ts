import type {Changes, Command, Role} from '@steelyard/ledger';
import {narrowed, pruned, withChanges, type Mirror} from './mirror';
import {idsNamed} from './queue/dependencies';
import {edited, saving, type QueueEdit, type Saved} from './queue/edits';
import type {Queue} from './queue/entry';
import type {Draft, StallState} from './state/stalls';
import {keyPrefix, type Owner, type Section} from './storage/keys';
import type {Shelf, Write} from './storage/Shelf';
import {mirrorWrites, readMirror} from './storage/storedMirror';
import {takeTurns} from './turns';

const idsInUse = (queue: Queue) =>
  new Set(queue.flatMap(entry => [...idsNamed(entry), entry.approvalId ?? '']));

/** Whether a load or a change was asked for, and how far the mirror was then. */
interface Asked {
  whole: boolean;
  heldSeq: number;
}

/** One user's queue, drafts and mirror of one stall, in memory and in storage. */
export class LocalStall {
  private readonly inTurn = takeTurns();
  /** Outlives the queue, so that a late second tap is still known for one. */
  private readonly saved: Map<string, Command>;
  /** The mirror as the storage has it; null while that isn't known. */
  private storedMirror: Mirror | null = null;
  /** Entries that have left the queue, but not yet the storage. */
  private postedIds: string[] = [];

  constructor(
    readonly id: string,
    private readonly owner: Owner,
    private readonly shelf: Shelf,
    public state: StallState,
    private readonly onChange: (state: StallState) => void,
  ) {
    this.saved = new Map(state.queue.map(entry => [entry.id, entry.command]));
  }

  update(change: Partial<StallState>): void {
    this.state = {...this.state, ...change};
    this.onChange(this.state);
  }

  /** Resolves once all that was asked of the storage so far has been done. */
  settled = () => this.inTurn(async () => {});

  save = (unit: readonly Saved[]) =>
    this.editQueue(state => saving(state, unit, this.saved));

  editQueue = (decide: (state: StallState) => QueueEdit) =>
    this.inTurn(async () => {
      const edit = decide(this.state);
      const {added = [], changed = [], removedIds = []} = edit;
      const done = this.state.drafts.filter(draft =>
        added.some(({id}) => id === draft.id),
      );
      const writes = [
        ...done.map(({id}) => this.write('drafts', id, null)),
        ...removedIds.map(id => this.write('queue', id, null)),
        ...[...added, ...changed].map(entry =>
          this.write('queue', entry.id, entry),
        ),
      ];
      if (writes.length > 0) {
        await this.shelf.write(writes);
        removedIds.forEach(id => this.saved.delete(id));
        added.forEach(entry => this.saved.set(entry.id, entry.command));
        this.update({
          queue: edited(this.state.queue, edit),
          drafts: this.draftsWithout(done.map(({id}) => id)),
        });
      }
    });

  keepDraft = (draft: Draft) =>
    this.inTurn(async () => {
      // A form that keeps itself as it is typed may do so once more after Save.
      if (!this.saved.has(draft.id)) {
        await this.shelf.write([this.write('drafts', draft.id, draft)]);
        this.update({drafts: [...this.draftsWithout([draft.id]), draft]});
      }
    });

  dropDraft = (id: string) =>
    this.inTurn(async () => {
      await this.shelf.write([this.write('drafts', id, null)]);
      this.update({drafts: this.draftsWithout([id])});
    });

  /** The mirror, read from storage if need be. One that can't be read is as good as none. */
  restoreMirror = () =>
    this.inTurn(async () => {
      if (!this.state.mirror) {
        this.storedMirror = await readMirror(
          this.shelf,
          this.prefix('mirror'),
        ).catch(() => null);
        this.update({mirror: this.storedMirror});
      }
      return this.state.mirror;
    });

  forgetMirror = () =>
    this.inTurn(async () => {
      await this.shelf.write(await this.shelf.removals(this.prefix('mirror')));
      this.storedMirror = null;
      this.update({mirror: null});
    });

  /** Drops what these roles may not see, unless a load has replaced that epoch meanwhile. */
  narrowMirror = (epoch: string, roles: readonly Role[]) =>
    this.inTurn(async () => {
      const held = this.state.mirror;
      if (held?.head.epoch === epoch) {
        const mirror = narrowed(held, {userId: this.owner.userId, roles});
        this.update({mirror});
        await this.storeMirror(mirror).catch(() => {});
      }
    });

  /**
   * Takes in the server's rows, and in the same step lets go of the entries that
   * they include. So does the storage, so that nothing ever counts twice.
   */
  receive = (changes: Changes, {whole, heldSeq}: Asked) =>
    this.inTurn(async () => {
      const held = this.state.mirror;
      const sameEpoch = held?.head.epoch === changes.epoch;
      if (!whole && !sameEpoch) {
        return;
      }
      const posted = new Set(changes.postedIds);
      const removedIds = this.state.queue
        .map(({id}) => id)
        .filter(id => posted.has(id));
      const queue = edited(this.state.queue, {removedIds});
      // A load may also be behind because the server's database was put back.
      const overtaken =
        sameEpoch && held.head.seq > Math.max(changes.seq, heldSeq);
      let mirror = overtaken ? held : withChanges(whole ? null : held, changes);
      if (!whole && mirror.head.heldFrom !== held?.head.heldFrom) {
        mirror = pruned(mirror, idsInUse(queue));
      }
      this.postedIds = this.postedIds.concat(removedIds);
      this.update({mirror, queue, error: null});
      // If this fails the storage keeps an older whole, and the next write catches up.
      await this.storeMirror(mirror).catch(() => {});
    });

  private async storeMirror(mirror: Mirror) {
    const prefix = this.prefix('mirror');
    await this.shelf.write([
      ...(this.storedMirror ? [] : await this.shelf.removals(prefix)),
      ...mirrorWrites(prefix, this.storedMirror, mirror),
      ...this.postedIds.map(id => this.write('queue', id, null)),
    ]);
    this.storedMirror = mirror;
    this.postedIds = [];
  }

  private draftsWithout(ids: string[]) {
    const {drafts} = this.state;
    return ids.length > 0 ? drafts.filter(({id}) => !ids.includes(id)) : drafts;
  }

  private prefix(section: Section) {
    return keyPrefix(section, this.owner, this.id);
  }

  private write(section: Section, id: string, value: unknown): Write {
    return [this.prefix(section) + id, value];
  }
}
