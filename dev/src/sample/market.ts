import {
  creates,
  limits,
  type BatchItem,
  type BatchResult,
  type CreateKind,
  type Language,
  type RequestInput,
  type Role,
} from '@steelyard/ledger';
import {ok, type SignedIn} from '../client';
import type {Dice} from './dice';
import type {Produce, Words} from './names';

/** A lot, with what the sample has left of it. */
export interface Pile {
  produce: Produce;
  productId: string;
  truckloadId: string | null;
  qtyMilli: number;
}

export interface Source {
  contactId: string;
  piles: Pile[];
}

/** The sample stall while it is being played: who and what it has, and its way to the API. */
export class Market {
  accounts = {cash: '', wallet: '', bank: '', owner: ''};
  customerIds: string[] = [];
  suppliers: Source[] = [];
  consignors: Source[] = [];
  private queue: BatchItem[] = [];

  constructor(
    readonly stallId: string,
    readonly staff: Record<Role, SignedIn>,
    readonly dice: Dice,
    private readonly language: Language,
  ) {}

  get piles(): Pile[] {
    return [...this.suppliers, ...this.consignors].flatMap(({piles}) => piles);
  }

  say = (text: Words): string => text[this.language];

  /** Queues a create for the next `sendAs`, and returns its id. */
  add<Kind extends CreateKind>(
    kind: Kind,
    request: Omit<RequestInput<Kind>, 'id'>,
  ): string {
    return this.enqueue(creates[kind].path, request);
  }

  enqueue(path: string, request: object): string {
    const id = this.dice.id();
    this.queue.push({path, body: {id, ...request}});
    return id;
  }

  async sendAs<Posted>(role: Role): Promise<Posted[]> {
    const results: BatchResult[] = [];
    while (this.queue.length > 0) {
      const {items} = await ok<{items: BatchResult[]}>(
        this.staff[role].post(`/stalls/${this.stallId}/batch`, {
          items: this.queue.splice(0, limits.batchItems),
        }),
      );
      results.push(...items);
    }
    const refused = results.find(({status}) => status !== 201);
    if (refused) {
      throw new Error(`A sample record failed: ${JSON.stringify(refused)}`);
    }
    return results.map(({body}) => body as Posted);
  }

  read = <Body>(path: string): Promise<Body> =>
    ok(this.staff.owner.get<Body>(`/stalls/${this.stallId}${path}`));
}
