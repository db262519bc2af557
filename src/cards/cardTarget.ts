/** Identifies the message that holds a handover or an approval request. */
export interface CardTarget {
  roomId: string;
  messageId: string;
  senderId: string;
}
