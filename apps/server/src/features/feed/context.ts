import type { Feed } from '../../ports/feed.ts';
import type { Services } from '../../services.ts';

export interface FeedContext extends Pick<Services, 'db' | 'clock' | 'log'> {
  feed: Feed;
}

/** Enough to read what a feed has stored, without being able to call it. */
export interface StoreContext extends Pick<Services, 'db' | 'clock'> {
  feed: Pick<Feed, 'source'>;
}
