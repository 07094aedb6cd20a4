import { ALL_GUIDES } from '@/src/guides/guides';
import type { Localized } from '@/src/i18n/language';
import type { PictureId } from './pictureId';

type Descriptions = Partial<Record<PictureId, Localized>>;

const OUTSIDE_GUIDES: Descriptions = {
  'onboarding-learn': {
    fr: 'Une chaîne relie un témoin qui téléphone, un massage cardiaque et une ambulance.',
    en: 'A chain links a bystander on the phone, chest compressions and an ambulance.',
  },
  'onboarding-quiz': {
    fr: 'Une personne se réjouit devant un quiz réussi, 6 sur 6, et sa médaille.',
    en: 'A person cheers beside a quiz passed with 6 out of 6, and its medal.',
  },
  'onboarding-emergency': {
    fr: 'Un grand téléphone donne le rythme à une personne qui fait un massage cardiaque.',
    en: 'A large phone sets the rhythm for a person giving chest compressions.',
  },
  'onboarding-shop': {
    fr: 'Une trousse de secours ouverte, des pansements et un défibrillateur.',
    en: 'An open first-aid kit, dressings and a defibrillator.',
  },
  'emergency-age-baby': {
    fr: 'Un bébé qui tient sur l’avant-bras d’un adulte.',
    en: 'A baby small enough to fit on an adult’s forearm.',
  },
  'emergency-age-child': {
    fr: 'Un enfant debout, les mains à la gorge, à côté d’un adulte deux fois plus grand.',
    en: 'A standing child with hands at their throat, next to an adult twice their height.',
  },
  'emergency-age-adult': {
    fr: 'Un adulte debout, les mains à la gorge.',
    en: 'A standing adult with hands at their throat.',
  },
  'emergency-cough-adult': {
    fr: 'Un adulte tousse fort ; le sauveteur l’encourage sans le toucher.',
    en: 'An adult coughs hard; the rescuer encourages them without touching.',
  },
  'emergency-cough-child': {
    fr: 'Un enfant tousse fort ; le sauveteur l’encourage sans le toucher.',
    en: 'A child coughs hard; the rescuer encourages them without touching.',
  },
  'emergency-cough-baby': {
    fr: 'Un bébé assis tousse fort, sans que personne le touche.',
    en: 'A seated baby coughs hard, with nobody touching them.',
  },
  'emergency-child-back-blows': {
    fr: 'Assis, le sauveteur tient un enfant à plat ventre sur sa cuisse et frappe entre les omoplates du talon de la main.',
    en: 'The seated rescuer holds a child face down across one thigh and strikes between the shoulder blades with the heel of the hand.',
  },
  'emergency-child-thrusts': {
    fr: 'À genoux derrière un enfant penché en avant, le sauveteur tire vers lui et vers le haut, poing juste au-dessus du nombril.',
    en: 'Kneeling behind a child who leans forward, the rescuer pulls in and up, with a fist just above the navel.',
  },
  'emergency-child-alternate': {
    fr: 'Deux flèches en cercle relient une claque dans le dos et une compression abdominale chez un enfant.',
    en: 'Two circling arrows link a back blow and an abdominal thrust on a child.',
  },
  'emergency-baby-pads': {
    fr: 'Un bébé vu de face et de dos, une électrode au milieu de la poitrine et l’autre au milieu du dos.',
    en: 'A baby seen from the front and from behind, with one pad mid-chest and the other mid-back.',
  },
  'emergency-baby-on-side': {
    fr: 'Le sauveteur tient un bébé sur le côté dans ses bras, le dos du bébé contre lui.',
    en: 'The rescuer holds a baby on their side in both arms, the baby’s back against them.',
  },
  'emergency-baby-on-back': {
    fr: 'Un bébé sur le dos, tête dans l’axe du corps, respire ; un doigt maintient son menton levé.',
    en: 'A baby lies face up and breathes, head in line with the body, a finger keeping the chin lifted.',
  },
  'emergency-poison-avoid': {
    fr: 'Un verre d’eau, du lait et des doigts dans la bouche pour faire vomir, tous barrés.',
    en: 'A glass of water, milk and fingers in the mouth to cause vomiting, each struck through.',
  },
  'emergency-poison-packaging': {
    fr: 'Deux mains tendent un flacon de produit ménager et une boîte de médicaments vers une ambulance.',
    en: 'Two hands hold out a bottle of household product and a box of medicine towards an ambulance.',
  },
};

const IN_GUIDES: Descriptions = Object.fromEntries(
  ALL_GUIDES.flatMap(({ steps }) => steps.map((step) => [step.imageAsset, step.imageDescription])),
);

/** What screen readers say of each picture. */
export const PICTURE_DESCRIPTIONS: Descriptions = { ...IN_GUIDES, ...OUTSIDE_GUIDES };
