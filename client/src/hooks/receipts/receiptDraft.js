// Pure edits and views of a draft from `prepareReceipt`.

import {
  getProductKey,
  getReceiptLineKey,
  normalizeName,
  priceReceiptLines,
} from '@tallybag/common';

const MAX_CHOICE_COUNT = 40;

const isSelected = (line) => line.isSelected;

function updateLines(draft, isAffected, changes) {
  const lines = draft.lines.map((line) => (isAffected(line) ? { ...line, ...changes } : line));
  return { ...draft, lines };
}

export function toggleLine(draft, line) {
  return updateLines(draft, ({ id }) => id === line.id, { isSelected: !line.isSelected });
}

/** Gives `line` the `amountMinor`, and any amount, of `changes`. A line without an id is added. */
export function editLine(draft, line, changes) {
  if (line.id === undefined) {
    return { ...draft, lines: [...draft.lines, { ...line, ...changes, id: draft.lines.length }] };
  }
  return updateLines(draft, ({ id }) => id === line.id, changes);
}

/** Assigns `line`, and the lines with the same text, to `choice`: a target, or only a `name`. */
export function assignLine(draft, line, choice) {
  const productKey = getProductKey(choice.name);
  const target = choice.id
    ? choice
    : draft.targets.find(({ normalizedName }) => normalizedName === productKey);
  const lineKey = getReceiptLineKey(line.text);
  const isRepetition = ({ text, isCorrected }) =>
    lineKey !== '' && !isCorrected && getReceiptLineKey(text) === lineKey;
  const assignedDraft = updateLines(draft, (other) => other.id === line.id || isRepetition(other), {
    name: target?.name ?? choice.name,
    targetId: target?.id ?? null,
    isDoubtful: false,
    isCorrected: true,
    isFee: false,
    ...(line.isFee && { isSelected: true }),
  });
  return updateLines(assignedDraft, ({ id }) => id === line.id, { isSelected: true });
}

/** Returns the line that the receipt would have had for `target`, to be given an amount. */
export function createMissingLine({ id, name }) {
  const amount = { amountMinor: null, quantity: 1, unit: null };
  return { ...amount, text: '', name, targetId: id, isSelected: true, isDoubtful: false };
}

export function findTarget({ targets }, line) {
  return targets.find(({ id }) => id === line.targetId) ?? null;
}

/** Returns the `quantity` and `unit` that `line` adds to its product. */
export function getLineAmount(draft, line) {
  const isAlone = draft.lines.every(
    (other) => other.id === line.id || other.targetId !== line.targetId || !other.isSelected,
  );
  const { quantity, unit } = priceReceiptLines([line], isAlone ? findTarget(draft, line) : null);
  return { quantity, unit };
}

function listAssignedIds({ lines }) {
  return new Set(lines.filter(isSelected).map(({ targetId }) => targetId));
}

/** Returns the groups of the review that have `values`, in their order on the screen. */
export function groupLines(draft) {
  const productLines = draft.lines.filter(({ isFee }) => !isFee);
  const sureLines = productLines.filter(({ isDoubtful }) => !isDoubtful);
  const assignedIds = listAssignedIds(draft);
  const isMissing = ({ id, checked }) => checked && !assignedIds.has(id);
  return [
    { key: 'doubtful', values: productLines.filter(({ isDoubtful }) => isDoubtful) },
    { key: 'unplanned', values: sureLines.filter(({ targetId }) => targetId === null) },
    { key: 'fees', values: draft.lines.filter(({ isFee }) => isFee) },
    { key: 'missing', values: draft.targets.filter(isMissing) },
    { key: 'planned', values: sureLines.filter(({ targetId }) => targetId !== null) },
  ].filter(({ values }) => values.length > 0);
}

/**
 * Returns the targets that contain `query`, the likeliest for `line` first: its own, then those
 * without a line, checked before open.
 */
export function listTargetChoices(draft, line, query) {
  const assignedIds = listAssignedIds(draft);
  const getRank = ({ id, checked }) =>
    id === line.targetId ? 0 : 1 + 2 * Number(assignedIds.has(id)) + Number(!checked);
  return draft.targets
    .filter(({ name }) => normalizeName(name).includes(normalizeName(query)))
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, MAX_CHOICE_COUNT);
}
