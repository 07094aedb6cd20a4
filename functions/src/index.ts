import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { info } from 'firebase-functions/logger';
import { defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { DEFIBRILLATORS } from './defibrillators/readDefibrillators';
import { PRODUCTS } from './products/readProducts';
import { refresh, toFirestore } from './refresh';
import { SCHEDULE } from './schedule';

const aedFeedUrl = defineString('AED_FEED_URL', {
  description: "The address of the national Géo'DAE CSV export",
});
const productFeedUrl = defineString('PRODUCT_FEED_URL', {
  description: "The address of the seller's Google Merchant feed",
});

initializeApp();

export const refreshCatalog = onSchedule(SCHEDULE, () =>
  refresh(
    [
      { catalog: DEFIBRILLATORS, source: aedFeedUrl.value() },
      { catalog: PRODUCTS, source: productFeedUrl.value() },
    ],
    { destination: toFirestore(getFirestore()), now: new Date(), log: info },
  ),
);
