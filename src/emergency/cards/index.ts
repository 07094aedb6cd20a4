import { chokingAdult, chokingBaby, chokingChild } from './choking';
import { general } from './general';
import { anaphylaxis, asthma, chestPain, seizure, stroke } from './illnesses';
import { bleeding, burn, drowning, injury, poisoning } from './injuries';
import { unconsciousAdult, unconsciousBaby, unconsciousChild } from './unconscious';

export const CARDS = {
  'choking-adult': chokingAdult,
  'choking-child': chokingChild,
  'choking-baby': chokingBaby,
  'unconscious-adult': unconsciousAdult,
  'unconscious-child': unconsciousChild,
  'unconscious-baby': unconsciousBaby,
  bleeding,
  burn,
  general,
  anaphylaxis,
  stroke,
  'chest-pain': chestPain,
  asthma,
  seizure,
  drowning,
  injury,
  poisoning,
};

export type CardId = keyof typeof CARDS;
