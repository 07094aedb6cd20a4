// Written by `npm run art`. Do not edit.
export const illustrations = {
  'cpr-adult-avoid': require('./cpr-adult-avoid.webp'),
  'cpr-adult-breathing': require('./cpr-adult-breathing.webp'),
  'cpr-adult-breaths': require('./cpr-adult-breaths.webp'),
  'cpr-adult-call': require('./cpr-adult-call.webp'),
  'cpr-adult-compress': require('./cpr-adult-compress.webp'),
  'cpr-adult-continue': require('./cpr-adult-continue.webp'),
  'cpr-adult-hands': require('./cpr-adult-hands.webp'),
  'cpr-adult-response': require('./cpr-adult-response.webp'),
} satisfies Record<string, number>;
