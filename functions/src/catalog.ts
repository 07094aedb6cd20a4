import type { FeedLimits } from './feeds/openFeed';
import type { Tally } from './feeds/tally';

export interface CatalogDocument<Data extends object = object> {
  id: string;
  data: Data;
}

/** All that one reading of a feed gives. */
export interface Edition<Data extends object = object> {
  /** In the order in which they are safe to write. */
  documents: CatalogDocument<Data>[];
  tally: Tally;
  /** What else the operator should know, a sentence each. */
  remarks: string[];
}

/** One of the two collections, and how its feed is read. */
export interface Catalog {
  name: string;
  collection: string;
  limits: FeedLimits;
  /** The counts in which a sharp fall means a damaged feed. */
  steadyCounts: ('read' | 'kept')[];
  read: (text: AsyncIterable<string>, now: Date) => Promise<Edition>;
}
