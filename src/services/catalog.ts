import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  type Firestore,
} from 'firebase/firestore/lite';
import { AED_TILES_COLLECTION } from '@/src/defibrillators/aed';
import { PRODUCTS_COLLECTION } from '@/src/shop/product';

/** The published documents, unchecked. A read rejects when refused, and has no time limit. */
export interface Catalog {
  /** Undefined when there is no such document. */
  readTile(tileId: string): Promise<unknown>;
  readProducts(): Promise<unknown[]>;
}

export interface CatalogSettings {
  firebase: FirebaseOptions;
  emulator?: { host: string; port: number };
}

function connect({ firebase, emulator }: CatalogSettings): Firestore {
  if (!firebase.projectId) throw new Error('The Firebase settings are missing.');
  const firestore = getFirestore(initializeApp(firebase));
  if (emulator) connectFirestoreEmulator(firestore, emulator.host, emulator.port);
  return firestore;
}

/** Starts Firebase on the first read, so that it costs nothing at launch. */
export function createFirestoreCatalog(settings: CatalogSettings): Catalog {
  let firestore: Firestore | undefined;
  const database = (): Firestore => (firestore ??= connect(settings));
  return {
    async readTile(tileId) {
      const tile = await getDoc(doc(database(), AED_TILES_COLLECTION, tileId));
      return tile.data();
    },
    async readProducts() {
      const products = await getDocs(collection(database(), PRODUCTS_COLLECTION));
      return products.docs.map((product) => product.data());
    },
  };
}
