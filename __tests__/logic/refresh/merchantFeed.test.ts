import { merchant, readShop, times } from './feeds';

const item = { id: '007', title: 'Gants & masque d’urgence' };
const clean = merchant([item]);

const googleAttributes = `
  <g:id>007</g:id>
  <g:image_link>https://shop.example/trousse.jpg</g:image_link>
  <g:shipping><g:price>4.90 EUR</g:price></g:shipping>
  <g:price>24.90 EUR</g:price>`;

const rss = `<?xml version="1.0"?>
<rss xmlns:g="http://base.google.com/ns/1.0"><channel><title>Boutique</title><item>
  <title><![CDATA[Gants & masque d&#8217;urgence]]></title>
  <g:description>Pour la maison, la voiture</g:description>
  <link>https://shop.example/trousse</link>${googleAttributes}
</item></channel></rss>`;

const atom = `<feed xmlns="http://www.w3.org/2005/Atom" xmlns:g="http://base.google.com/ns/1.0"><entry>
  <id>tag:shop.example,2027:1</id>
  <title type="text">Gants &amp; masque d&#8217;urgence</title>
  <summary>Pour la maison, la voiture</summary>
  <link rel="self" href="https://shop.example/feed"/>
  <link href="https://shop.example/trousse"/>${googleAttributes}
</entry></feed>`;

test.each([
  ['RSS', rss],
  ['RSS with unescaped markup', rss.replace('la maison', '<b>la maison</b>')],
  ['Atom', atom],
  ['comma-separated text', merchant([item], { delimiter: ',' })],
  ['text with a title', `Catalogue, mars\n${clean}`],
  ['text with spaces in its headings', clean.replace('image_link', 'Image Link')],
])('%s reads like tab-separated text', async (_form, text) => {
  expect(await readShop(text)).toEqual(await readShop(clean));
});

test('an escaped ampersand in an XML link is decoded', async () => {
  const { documents } = await readShop(rss.replace('trousse</link>', 'p?a=1&amp;copy=2</link>'));
  expect(documents[0].data.pageUrl).toBe('https://shop.example/p?a=1&copy=2');
});

test.each([
  ['an empty feed', '', 'The feed is empty.'],
  ['RSS without items', '<rss><channel/></rss>', 'it has no rows'],
  ['an error page', '<html><body>Erreur</body></html>', 'HTML page'],
  ['other XML', '<Error>AccessDenied</Error>', 'neither RSS nor Atom'],
  ['RSS that is cut off', rss.replace('</channel></rss>', ''), 'malformed or cut off'],
  ['XML with its own entities', '<!DOCTYPE rss [<!ENTITY a "b">]><rss/>', 'declares entities'],
  ['text without prices', clean.replace('price', 'prix'), 'no column named price'],
  ['a feed in dollars', merchant([{ price: '5 USD' }]), 'no clear price in euros: 1'],
  ['a feed of 10,001 items', merchant(times(10_001)), 'over the limit of 10000'],
])('%s is refused, with the cause', async (_feed, text, cause) => {
  await expect(readShop(text)).rejects.toThrow(cause);
});
