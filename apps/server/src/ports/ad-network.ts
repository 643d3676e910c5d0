/** A video on one of our ad units that was watched to its end. */
export interface WatchedVideo {
  transactionId: string;
  userId: string;
  ticketId: string;
}

export interface AdNetwork {
  /** Null for a genuine callback that is about no video of ours. Throws for any other. */
  confirmedBy(query: string): Promise<WatchedVideo | null>;
}
