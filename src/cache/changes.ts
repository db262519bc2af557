interface Sequenced {
  seq: number;
}

/**
 * Returns the changes that follow `cursor` without a gap. `changes` is sorted by `seq`.
 */
export function takeContiguous<Change extends Sequenced>(
  cursor: number,
  changes: Change[]
): Change[] {
  return changes
    .filter(change => change.seq > cursor)
    .filter((change, index) => change.seq === cursor + index + 1);
}

/** Applies the changes that directly follow `value.seq`, and advances `seq` past them. */
export function advanceSnapshot<Value extends Sequenced, Change extends Sequenced>(
  value: Value,
  changes: Change[],
  applyChange: (value: Value, change: Change) => Value
): Value {
  return takeContiguous(value.seq, changes).reduce(
    (current, change) => ({ ...applyChange(current, change), seq: change.seq }),
    value
  );
}
