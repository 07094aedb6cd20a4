import { defineStrings } from '../defineStrings';

export const shop = defineStrings({
  fr: {
    title: 'Boutique',
  },
  en: {
    title: 'Shop',
  },
});
