/** The situations in which the server opens a ticket. */
export type ServerTicketTopic = 'skip_after_action' | 'proof_after_cancellation' | 'unpaid_balance';

export interface SupportTicket {
  id: string;
  workerId: string;
  taskId: string | null;
  topic: 'worker_message' | ServerTicketTopic;
  /** Empty on a ticket that the server opened: the app shows the text of `topic`. */
  message: string;
  status: 'open' | 'closed';
  reply: { text: string; reviewerId: string; at: Date } | null;
  createdAt: Date;
}
