const BULLET_PATTERN = /^[•*-]\s+/;

export interface SummaryLine {
  text: string;
  hasBullet: boolean;
}

/** Returns the non-blank lines of `summaryText`, without the bullet that the model may have typed. */
export function splitSummary(summaryText: string): SummaryLine[] {
  return summaryText
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .map(line => ({
      text: line.replace(BULLET_PATTERN, ''),
      hasBullet: BULLET_PATTERN.test(line),
    }));
}
