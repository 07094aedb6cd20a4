export function product(name, fields = {}) {
  return {
    id: name,
    name,
    category: 'other',
    description: '',
    priceEuroCents: 1290,
    imageUrl: '',
    pageUrl: 'https://seller.example/product',
    certified: false,
    tags: [],
    ...fields,
  };
}

const CERTIFIED_KIT = { category: 'kit', certified: true };

export const PRODUCTS = [
  product('Trousse de secours Maison', { ...CERTIFIED_KIT, description: 'Pour toute la famille.' }),
  product('Trousse Voiture', CERTIFIED_KIT),
  product('Trousse Randonnée', CERTIFIED_KIT),
  product('Mallette', CERTIFIED_KIT),
  product('Étui de poche', { category: 'kit', priceEuroCents: 500 }),
  product('Défibrillateur Cœur', {
    category: 'defibrillator',
    priceEuroCents: 119_000,
    tags: ['aed'],
  }),
  product('Pansement d’urgence', { category: 'dressing' }),
  product('Garrot', { tags: ['hémorragie', 'tourniquet'] }),
];

export const namesOf = (products) => products.map(({ name }) => name);
