import type {Place} from './check';
import {
  figuresOf,
  totalsOf,
  typedCents,
  type DraftLine,
  type LineFigure,
  type TicketDraft,
} from './draft';

export const mostTypedChars = 12;

function partsOf(draft: TicketDraft): Record<string, string> {
  return draft.paying.how === 'inParts'
    ? draft.paying.parts
    : Object.fromEntries(
        totalsOf(draft).payments.map(({accountId, cents}) => [
          accountId,
          typedCents(cents),
        ]),
      );
}

export function typedAt(draft: TicketDraft, place: Place): string {
  switch (place.pad) {
    case 'line':
      return draft.lines[place.index]?.[place.figure] ?? '';
    case 'discount':
      return draft.discount;
    case 'parts':
      return partsOf(draft)[place.accountId] ?? '';
  }
}

export const withLine = (
  draft: TicketDraft,
  index: number,
  values: Partial<DraftLine>,
): TicketDraft => ({
  ...draft,
  lines: draft.lines.map((line, at) =>
    at === index ? {...line, ...values} : line,
  ),
});

export function written(
  draft: TicketDraft,
  place: Place,
  text: string,
): TicketDraft {
  switch (place.pad) {
    case 'line':
      return withLine(draft, place.index, {
        [place.figure]: text,
        ...(place.figure === 'price' && {priceTyped: true}),
      });
    case 'discount':
      return {...draft, discount: text};
    case 'parts': {
      const parts = {...partsOf(draft), [place.accountId]: text};
      return {...draft, paying: {how: 'inParts', parts}};
    }
  }
}

/** A key that would make a number that the figure can't take does nothing. */
export function pressed(typed: string, key: string, decimals: number): string {
  if (key === 'erase') {
    return typed.slice(0, -1);
  }
  const text = (typed + key).replace(/^\./, '0.').replace(/^0(?=\d)/, '');
  const [, fraction, extra] = text.split('.');
  const fits =
    fraction === undefined ||
    (extra === undefined && decimals > 0 && fraction.length <= decimals);
  return fits && text.length <= mostTypedChars ? text : typed;
}

export function nextFigure(
  draft: TicketDraft,
  place: Place,
): LineFigure | undefined {
  if (place.pad !== 'line') {
    return undefined;
  }
  const figures = figuresOf(draft.lines[place.index]!);
  return figures[figures.indexOf(place.figure) + 1];
}
