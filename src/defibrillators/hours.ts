import * as v from 'valibot';

export const MINUTES_PER_DAY = 24 * 60;

const MinuteSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MINUTES_PER_DAY));

/** 1 is Monday and 7 is Sunday. */
const WeekdaySchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(7));

/** A day of any year, as `MM-DD`, so that days compare as text. */
const MonthDaySchema = v.pipe(v.string(), v.regex(/^\d\d-\d\d$/));

/**
 * Minutes after local midnight, `from` included and `to` excluded. A span never passes midnight:
 * a late opening goes on as a span of the next day.
 */
const SpanSchema = v.object({ from: MinuteSchema, to: MinuteSchema });

/** A span, and the days of an ordinary week on which the place is open for it. */
const PeriodSchema = v.object({ days: v.array(WeekdaySchema), ...SpanSchema.entries });

/**
 * Days, `first` and `last` included, on each of which `spans` replace the ordinary week. No span
 * means closed. A season never passes New Year: one that would is published as two.
 */
const SeasonSchema = v.object({
  first: MonthDaySchema,
  last: MonthDaySchema,
  spans: v.array(SpanSchema),
});

/** The operator's own remark on the hours, in French. */
const NoteSchema = v.optional(v.string());

/**
 * Declared opening hours, parsed by the server so that the phone needs no parser.
 *
 * In the weekly form, a day's hours are those of the last season that holds it; otherwise
 * `holidays`, if given and the day is a French public holiday (no span means closed); otherwise
 * the periods that name its weekday.
 */
export const HoursSchema = v.variant('kind', [
  v.object({ kind: v.literal('notGiven') }),
  v.object({ kind: v.literal('always'), note: NoteSchema }),
  v.object({
    kind: v.literal('weekly'),
    periods: v.array(PeriodSchema),
    holidays: v.optional(v.array(SpanSchema)),
    seasons: v.optional(v.array(SeasonSchema)),
    note: NoteSchema,
  }),
  // Hours that only a person can read: neither known open nor known closed.
  v.object({ kind: v.literal('text'), text: v.string() }),
]);

export type Span = v.InferOutput<typeof SpanSchema>;
export type Period = v.InferOutput<typeof PeriodSchema>;
export type Season = v.InferOutput<typeof SeasonSchema>;
export type Hours = v.InferOutput<typeof HoursSchema>;
export type WeeklyHours = Extract<Hours, { kind: 'weekly' }>;
