import { alert } from './content/alert';
import { anaphylaxis } from './content/anaphylaxis';
import { asthma } from './content/asthma';
import { bleeding } from './content/bleeding';
import { burns } from './content/burns';
import { chestPain } from './content/chest-pain';
import { choking } from './content/choking';
import { chokingBaby } from './content/choking-baby';
import { cprAdult } from './content/cpr-adult';
import { cprBaby } from './content/cpr-baby';
import { cprChild } from './content/cpr-child';
import { defibrillator } from './content/defibrillator';
import { drowning } from './content/drowning';
import { fainting } from './content/fainting';
import { fractures } from './content/fractures';
import { heatCold } from './content/heat-cold';
import { protect } from './content/protect';
import { seizure } from './content/seizure';
import { stroke } from './content/stroke';
import { tourniquet } from './content/tourniquet';
import { unconscious } from './content/unconscious';
import { wounds } from './content/wounds';
import { GUIDE_IDS, type Guide, type GuideId } from './guide';

export const GUIDES: Record<GuideId, Guide> = {
  protect,
  alert,
  'cpr-adult': cprAdult,
  'cpr-child': cprChild,
  'cpr-baby': cprBaby,
  defibrillator,
  choking,
  'choking-baby': chokingBaby,
  bleeding,
  tourniquet,
  unconscious,
  fainting,
  stroke,
  'chest-pain': chestPain,
  anaphylaxis,
  asthma,
  seizure,
  burns,
  wounds,
  fractures,
  drowning,
  'heat-cold': heatCold,
};

export const ALL_GUIDES = GUIDE_IDS.map((id) => GUIDES[id]);
