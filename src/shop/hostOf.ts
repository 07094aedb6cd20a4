/** The site that an address leads to. One that leads nowhere is given back as it is. */
export function hostOf(url: string): string {
  return URL.canParse(url) ? new URL(url).host : url;
}
