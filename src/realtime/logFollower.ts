import { coalesceRuns } from '../state/coalesce';

const RECENT_CHANGE_COUNT = 100;

interface LogFollowerOptions<Change> {
  /** Returns the `seq` of each cached value that follows this log. */
  getCursors(): number[];
  /** Applies to each value those of the sorted `changes` that directly follow its `seq`. */
  applyChanges(changes: Change[]): void;
  fetchChanges(after: number): Promise<{ changes: Change[]; hasMore: boolean }>;
  /** Called when a catch-up that no caller awaits fails. */
  onError(error: unknown): void;
}

export interface LogFollower<Change> {
  /** Takes a live change. A gap before it starts a catch-up. */
  receive(change: Change): void;
  /** Brings a newly stored snapshot level with the log, which reaches at least `knownSeq`. */
  reconcile(knownSeq?: number): void;
  /** Fetches and applies everything that the log holds now. */
  pull(): Promise<void>;
}

/**
 * Keeps cached values level with one of the server's change logs. It retains the recent changes,
 * so that a snapshot that is older than them is brought up to date without a request.
 */
export function createLogFollower<Change extends { seq: number }>(
  options: LogFollowerOptions<Change>
): LogFollower<Change> {
  const { getCursors, applyChanges, fetchChanges, onError } = options;
  let recentChanges: Change[] = [];
  let latestSeq = 0;
  let isPullRequested = false;

  function addChanges(changes: Change[]) {
    const changesBySeq = new Map(
      [...recentChanges, ...changes].map(change => [change.seq, change])
    );
    const sortedChanges = [...changesBySeq.values()].sort(
      (first, second) => first.seq - second.seq
    );
    recentChanges = sortedChanges.slice(-RECENT_CHANGE_COUNT);
    latestSeq = Math.max(latestSeq, recentChanges.at(-1)?.seq ?? 0);
    applyChanges(sortedChanges);
  }

  function isBehind() {
    const cursors = getCursors();
    return Math.min(...cursors) < Math.max(latestSeq, ...cursors);
  }

  const catchUp = coalesceRuns(async () => {
    let hasMore = isPullRequested || isBehind();
    isPullRequested = false;
    while (hasMore && getCursors().length > 0) {
      const page = await fetchChanges(Math.min(...getCursors()));
      addChanges(page.changes);
      hasMore = page.hasMore;
    }
  });

  function catchUpIfBehind() {
    if (isBehind()) {
      catchUp().catch(onError);
    }
  }

  return {
    receive(change) {
      addChanges([change]);
      catchUpIfBehind();
    },
    reconcile(knownSeq = 0) {
      latestSeq = Math.max(latestSeq, knownSeq);
      applyChanges(recentChanges);
      catchUpIfBehind();
    },
    pull() {
      isPullRequested = true;
      return catchUp();
    },
  };
}
