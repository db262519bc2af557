/** The user to block or report, and the message of theirs that a report includes. */
export interface SafetyTarget {
  userId: string;
  messageId?: string;
}
