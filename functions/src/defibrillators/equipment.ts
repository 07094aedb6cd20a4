/** Makers and ranges, which operators run into other words: "MindrayC1A", "ZOLLAED". */
const MAKER =
  /^(?:zoll|sc?hiller|fred(?:pa|easy|\b)|philips|mindray|defibtech|medtroni|mediana)|heart|lifepa[ck]|sampad/i;

/** Words that describe the device, and so say nothing of where it is. */
const EQUIPMENT_WORDS = new Set(
  `dae dea dsa aed def cardiaque auto automatique automatise semi entierement externe avec sans
  metronome option online wifi reconditionne pack plus pro view pad num serie modele type medical
  easy easyport life skity bene frx sine heatsine start samaritan cardiac science sciences sience
  power physio control stryker lifeline saver one colson ipad nihon kohden cardiolife primedic
  bexen reanibex lifeaz clark nanoomtech patriot defisign responder
  automatisé entièrement métronome reconditionné série modèle médical`.split(/\s+/),
);

/** Three letters or more, unless they run into a long number, as in a serial. */
const WORD = /[a-zà-ÿœ]{3,}(?![a-zà-ÿœ]|\d{3}|[-_]0\d\d\b)/g;

/** False for a model, a serial or a bare "DAE". */
export function namesAPlace(text: string): boolean {
  const words = text.toLowerCase().replace('easy port', 'easyport').match(WORD) ?? [];
  return words.some(
    (word) => !EQUIPMENT_WORDS.has(word) && !/^d[ée]fib/.test(word) && !MAKER.test(word),
  );
}

/** "FRED PA-1 Stade" gives "Stade", while "Lycée Schiller" stays whole. */
export function withoutLeadingModel(name: string): string {
  if (name.search(MAKER) !== 0) return name;
  const words = name.split(' ');
  return words.slice(words.findIndex(namesAPlace)).join(' ');
}
