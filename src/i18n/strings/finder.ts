import { defineStrings } from '../defineStrings';

export const finder = defineStrings({ fr: { title: 'finder' }, en: { title: 'finder' } });
