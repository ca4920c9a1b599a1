import {randomUUID} from 'node:crypto';
import {
  centsOf,
  emptyLine,
  purchaseSchema,
} from '../../src/screens/main/selling/purchasing/purchaseForm';

const weighed = (grossQty: string) => ({
  ...emptyLine,
  productId: randomUUID(),
  unitCostCents: 138,
  weighing: {packages: 12, grossQty, tareQty: '1.5'},
});

const check = (typed: object) =>
  purchaseSchema.safeParse({
    id: randomUUID(),
    type: 'own',
    contactId: randomUUID(),
    joinsId: null,
    truckload: {id: randomUUID(), label: ' '},
    lines: [weighed('486.5')],
    ...typed,
  });

test('a weighed line is bought at its net weight', () => {
  expect(check({}).data?.lines[0]?.qty).toBe('468.5');
  expect(centsOf(weighed('486.5'))).toBe(64_653);
});

test('a tare above the gross weight is refused at the quantity', () => {
  expect(check({lines: [weighed('17')]}).error?.issues).toMatchObject([
    {path: ['lines', 0, 'qty'], message: 'not_positive'},
  ]);
});

test('an own purchase may come without a truckload, but a consignment may not', () => {
  expect(check({}).data?.truckload).toBeNull();
  expect(check({type: 'consignment'}).error?.issues).toMatchObject([
    {path: ['truckload', 'label'], message: 'required'},
  ]);
});

test('a spare blank line does not hold up a purchase, but a half-filled one does', () => {
  const line = weighed('486.5');
  expect(check({lines: [line, emptyLine]}).data?.lines).toHaveLength(1);
  expect(
    check({lines: [line, {...emptyLine, qty: '5'}]}).error?.issues[0],
  ).toMatchObject({path: ['lines', 1, 'productId']});
  expect(check({lines: [emptyLine]}).error?.issues[0]).toMatchObject({
    path: ['lines', 0, 'productId'],
  });
});
