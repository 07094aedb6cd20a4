import type { PictureId } from '@/src/pictures/pictureId';

export type TriageQuestion = 'bleeding' | 'choking' | 'responds' | 'breathes';
export type Situation =
  'cardiacArrest' | 'choking' | 'bleeding' | 'unconscious' | 'burn' | 'other' | 'general';

export interface TriageAnswer {
  label: 'yes' | 'no' | 'yesBurned' | 'noOrUnsure';
  opens?: Situation;
  /** Asked at once, or on coming back from what the answer opens. */
  next?: TriageQuestion;
}

/** In the order in which each can kill. */
export const TRIAGE: Record<TriageQuestion, { picture: PictureId; answers: TriageAnswer[] }> = {
  bleeding: {
    picture: 'bleeding-press',
    answers: [
      { label: 'yes', opens: 'bleeding', next: 'choking' },
      { label: 'no', next: 'choking' },
    ],
  },
  choking: {
    picture: 'choking-recognise',
    answers: [
      { label: 'yes', opens: 'choking' },
      { label: 'no', next: 'responds' },
    ],
  },
  responds: {
    picture: 'unconscious-response',
    answers: [
      { label: 'yes', opens: 'general' },
      { label: 'no', next: 'breathes' },
      { label: 'yesBurned', opens: 'burn' },
    ],
  },
  breathes: {
    picture: 'cpr-adult-breathing',
    answers: [
      { label: 'yes', opens: 'unconscious' },
      { label: 'noOrUnsure', opens: 'cardiacArrest' },
    ],
  },
};
