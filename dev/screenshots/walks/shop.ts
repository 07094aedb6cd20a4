import { GUIDES } from '@/src/guides/guides';
import { PRODUCTS_KEY } from '@/src/shop/storedCopy';
import type { Visitor, Walk } from '../visitor';

/** Starts the app again on the shop, with what it has stored and another network. */
async function reopenShop({ page, tap, t }: Visitor, network: string): Promise<void> {
  // Not `page.url()`: the navigator has rewritten it, without the text size.
  const [opened] = await page.evaluate(() =>
    performance.getEntriesByType('navigation').map(({ name }) => name),
  );
  const url = new URL(String(opened));
  url.searchParams.set('network', network);
  await page.goto(url.href);
  await tap(t('shop.title'), 'tab');
}

const browse: Walk = async ({ page, open, tap, shoot, t }) => {
  await open();
  await tap(t('shop.title'), 'tab');
  await page.getByRole('searchbox').waitFor();
  await shoot('shop');
  await page.getByRole('searchbox').fill('zzz');
  await shoot('shop-no-match');
  await tap(t('shop.dressing'), 'radio');
  await page.getByRole('searchbox').fill('defibrillateur');
  await shoot('shop-match-elsewhere');
  await tap(t('shop.all'), 'radio');
  await page.getByRole('button', { name: /Électrodes/ }).scrollIntoViewIfNeeded();
  await shoot('shop-found');
};

const order: Walk = async ({ page, tap, shoot, t }) => {
  await tap(/Cœur Serein/);
  await shoot('product');
  await page.getByText(/comptoir-secours/).scrollIntoViewIfNeeded();
  await shoot('product-seller');
  await tap(t('shop.order'));
  await shoot('seller-page');
  await tap('Payer par carte');
  await tap('Un lien non sécurisé');
  await shoot('seller-bank');
  await tap('Une panne');
  await shoot('seller-failed');
};

const browseOffline: Walk = async (visitor) => {
  const { page, tap, shoot } = visitor;
  await page.route(/work-case\.webp/, (route) => route.abort());
  await reopenShop(visitor, 'offline');
  await shoot('shop-offline');
  await page.getByRole('button', { name: /Mallette/ }).scrollIntoViewIfNeeded();
  await shoot('shop-no-photo');
  await tap(/Mallette/);
  await shoot('product-offline');
  await page.unrouteAll();
};

const loseServer: Walk = async (visitor) => {
  const { page, tap, shoot, t } = visitor;
  await page.evaluate((key) => {
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), abridged: true });
  }, PRODUCTS_KEY);
  await reopenShop(visitor, 'slow');
  await shoot('shop-abridged');
  await tap(t('shop.loadAll'));
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await shoot('shop-slow');
};

const haveNoCopy: Walk = async (visitor) => {
  const { page, open, shoot, t } = visitor;
  await open();
  await reopenShop(visitor, 'offline');
  await shoot('shop-offline-no-copy');
  await reopenShop(visitor, 'slow');
  await shoot('shop-loading');
  await page.getByText(t('shop.unreachableTitle')).waitFor();
  await shoot('shop-unreachable');
};

const readGuide: Walk = async ({ page, open, tap, shoot, t, localize }) => {
  await open();
  await tap(t('guides.title'), 'tab');
  await tap(localize(GUIDES.defibrillator.title));
  const name = t('shop.recommended', { product: t('shop.aed') });
  await page.getByRole('button', { name }).scrollIntoViewIfNeeded();
  await shoot('product-on-step');
};

export const shopWalk: Walk = async (visitor) => {
  for (const part of [browse, order, browseOffline, loseServer, haveNoCopy, readGuide])
    await part(visitor);
};
