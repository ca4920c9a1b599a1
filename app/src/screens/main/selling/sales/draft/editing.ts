import {limits} from '@steelyard/ledger';
import type {DraftFault, Place} from './check';
import {
  figuresOf,
  isUntouched,
  lineDecimals,
  type DraftLine,
  type TicketDraft,
} from './draft';
import {nextFigure, pressed, typedAt, withLine, written} from './typing';

export interface JustSaved {
  id: string;
  /** After a rewrite, the money that is now to change hands. */
  difference?: string;
  /** The moment that was picked for a paper slip: more of its day may follow. */
  occurredAt: string | null;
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
  /** These three last until the next edit. */
  removed?: DraftLine;
  repriced?: boolean;
  searching?: boolean;
}

export type Edit =
  | {type: 'begin'; draft: TicketDraft; saved?: JustSaved}
  | {type: 'set'; values: Partial<TicketDraft>}
  | {type: 'customer'; customerId: string | null; prices: string[]}
  | {type: 'addLine'; line: DraftLine}
  | {type: 'removeLine' | 'toggleWeighing' | 'next' | 'done' | 'search'}
  | {type: 'open'; place: Place}
  | {type: 'key'; key: string}
  | {type: 'text'; text: string}
  | {type: 'refuse'; fault: DraftFault};

export const editingOf = (draft: TicketDraft): Editing => ({
  draft,
  place: null,
  selected: true,
  fault: null,
  saved: null,
});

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
    const removed = isUntouched(line) ? undefined : line;
    return {...editingOf({...draft, lines}), removed};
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
        repriced: draft.lines.some(
          (line, index) =>
            !isUntouched(line) && line.price !== lines[index]?.price,
        ),
      };
    }
    case 'done':
      return editingOf(tidied(draft));
    case 'addLine':
      return withNewLine(tidied(draft), edit.line);
    case 'search':
      return {...editingOf(tidied(draft)), searching: true};
    case 'open':
      return movedTo(draft, edit.place);
    case 'refuse':
      return {...opened(draft, edit.fault.place), fault: edit.fault};
    default:
      return place ? editedAt(state, place, edit) : state;
  }
}
