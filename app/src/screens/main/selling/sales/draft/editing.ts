import {limits} from '@steelyard/ledger';
import type {DraftFault, Place} from './check';
import {
  figuresOf,
  isUntouched,
  lineDecimals,
  totalsOf,
  typedCents,
  type DraftLine,
  type LineFigure,
  type TicketDraft,
} from './draft';

export interface JustSaved {
  id: string;
  /** After a rewrite, the money that is now to change hands. */
  difference?: string;
}

export interface Editing {
  draft: TicketDraft;
  /** Where digits go. Null while the keypad is put away. */
  place: Place | null;
  /** The figure is selected whole, so the next digit replaces it. */
  selected: boolean;
  fault: DraftFault | null;
  /** The ticket that was saved a moment ago, until the next one is begun. */
  saved: JustSaved | null;
}

export type Edit =
  | {type: 'begin'; draft: TicketDraft; saved?: JustSaved}
  | {type: 'set'; values: Partial<TicketDraft>}
  | {type: 'customer'; customerId: string | null; prices: string[]}
  | {type: 'addLine'; line: DraftLine}
  | {type: 'restoreLine'; draftId: string; line: DraftLine}
  | {type: 'removeLine' | 'toggleWeighing' | 'next' | 'done'}
  | {type: 'open'; place: Place}
  | {type: 'key'; key: string}
  | {type: 'text'; text: string}
  | {type: 'refuse'; fault: DraftFault};

export const mostTypedChars = 12;

export const editingOf = (draft: TicketDraft): Editing => ({
  draft,
  place: null,
  selected: true,
  fault: null,
  saved: null,
});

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

const withLine = (
  draft: TicketDraft,
  index: number,
  values: Partial<DraftLine>,
): TicketDraft => ({
  ...draft,
  lines: draft.lines.map((line, at) =>
    at === index ? {...line, ...values} : line,
  ),
});

function written(draft: TicketDraft, place: Place, text: string): TicketDraft {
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
function pressed(typed: string, key: string, decimals: number): string {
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

const opened = (draft: TicketDraft, place: Place | null): Editing => ({
  ...editingOf(draft),
  place,
});

const atLine = (draft: TicketDraft, index: number) =>
  opened(draft, {
    pad: 'line',
    index,
    figure: figuresOf(draft.lines[index]!)[0],
  });

/** A tile that was tapped by mistake leaves no line behind. */
function tidied(draft: TicketDraft, kept?: DraftLine): TicketDraft {
  const lines = draft.lines.filter(line => line === kept || !isUntouched(line));
  return lines.length === draft.lines.length ? draft : {...draft, lines};
}

function withNewLine(draft: TicketDraft, line: DraftLine): Editing {
  return draft.lines.length < limits.lines
    ? atLine({...draft, lines: [...draft.lines, line]}, draft.lines.length)
    : {...editingOf(draft), fault: {place: null, reason: 'too_big'}};
}

function movedTo(draft: TicketDraft, place: Place): Editing {
  if (place.pad !== 'line') {
    return opened(tidied(draft), place);
  }
  const line = draft.lines[place.index]!;
  const tidy = tidied(draft, line);
  return opened(tidy, {...place, index: tidy.lines.indexOf(line)});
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

function editedAt(state: Editing, place: Place, edit: Edit): Editing {
  const {draft, selected} = state;
  if (edit.type === 'key' || edit.type === 'text') {
    const decimals = place.pad === 'line' ? lineDecimals[place.figure] : 2;
    const text =
      edit.type === 'text'
        ? edit.text
        : pressed(selected ? '' : typedAt(draft, place), edit.key, decimals);
    return {...opened(written(draft, place, text), place), selected: false};
  }
  if (place.pad !== 'line') {
    return editingOf(draft);
  }
  const line = draft.lines[place.index]!;
  if (edit.type === 'removeLine') {
    const lines = draft.lines.filter(each => each !== line);
    return editingOf({...draft, lines});
  }
  if (edit.type === 'toggleWeighing') {
    const turned = line.weighed
      ? {weighed: false, qty: line.gross}
      : {weighed: true, gross: line.qty};
    return atLine(withLine(draft, place.index, turned), place.index);
  }
  const figure = nextFigure(draft, place);
  return figure ? opened(draft, {...place, figure}) : editingOf(tidied(draft));
}

export function edited(state: Editing, edit: Edit): Editing {
  const {draft, place} = state;
  switch (edit.type) {
    case 'begin':
      // A second tap on Save may be answered after the next ticket has been begun.
      return edit.saved && edit.saved.id !== draft.id
        ? state
        : {...editingOf(edit.draft), saved: edit.saved ?? null};
    case 'set':
      return editingOf(tidied({...draft, ...edit.values}));
    case 'customer': {
      const lines = draft.lines.map((line, index) => ({
        ...line,
        price: edit.prices[index] ?? line.price,
      }));
      return {
        ...opened({...draft, customerId: edit.customerId, lines}, place),
        selected: state.selected,
      };
    }
    case 'done':
      return editingOf(tidied(draft));
    case 'addLine':
      return withNewLine(tidied(draft), edit.line);
    case 'restoreLine':
      return edit.draftId === draft.id
        ? withNewLine(tidied(draft), edit.line)
        : state;
    case 'open':
      return movedTo(draft, edit.place);
    case 'refuse':
      return {...opened(draft, edit.fault.place), fault: edit.fault};
    default:
      return place ? editedAt(state, place, edit) : state;
  }
}
