import type { Links } from '@/src/services/links';

export interface LinksStandIn extends Links {
  /** Each address opened, and `settings` for the phone's settings. */
  opened: string[];
  /** As a tablet with no dialer does. */
  refuses: boolean;
}

export function createLinksStandIn(): LinksStandIn {
  const links: LinksStandIn = {
    opened: [],
    refuses: false,
    async open(url) {
      if (links.refuses) throw new Error(`Nothing can open ${url}`);
      links.opened.push(url);
    },
    async openSettings() {
      links.opened.push('settings');
    },
  };
  return links;
}
