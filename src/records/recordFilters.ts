import type { RecordState, RecordType } from '../api/types';
import type { RecordFilter } from '../work/useRecords';

const STATES_BY_TYPE: Record<RecordType, RecordState[]> = {
  handover: ['open', 'accepted', 'declined', 'done', 'cancelled'],
  approval: ['pending', 'approved', 'rejected', 'withdrawn', 'cancelled'],
  important: ['unconfirmed', 'confirmed'],
  checklist: ['incomplete', 'completed'],
};

export const RECORD_TYPES = Object.keys(STATES_BY_TYPE) as RecordType[];

/** Returns the states that a record of `type` can have, or all of them without a type. */
export function listRecordStates(type: RecordType | undefined): RecordState[] {
  return type ? STATES_BY_TYPE[type] : [...new Set(Object.values(STATES_BY_TYPE).flat())];
}

/** Keeps the state of `filter` only if a record of `type` can have it. */
export function changeFilterType(
  { state }: RecordFilter,
  type: RecordType | undefined
): RecordFilter {
  return { type, state: listRecordStates(type).find(candidate => candidate === state) };
}
