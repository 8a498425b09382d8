import { UnreadableEventError, type PropertiesByName, type Property } from './contentLines';
import { parseDateValue } from './dateValues';
import type { Frequency, RecurrenceRule } from './types';

/** A rule in jCal form. ical.js has checked the frequency and the range of each BY part. */
type JcalRule = Partial<Record<string, string | number | string[] | number[]>>;

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const SUB_DAILY_FREQUENCIES: readonly Frequency[] = ['SECONDLY', 'MINUTELY', 'HOURLY'];
const ICAL_MONDAY = 2;

function listNumbers(part: JcalRule[string]): number[] {
  if (part === undefined) return [];
  return [part]
    .flat()
    .map(Number)
    .sort((first, second) => first - second);
}

function parseWeekdays(part: JcalRule[string]): RecurrenceRule['byDay'] {
  if (part === undefined) return [];
  return [part]
    .flat()
    .map(String)
    .map((code) => ({
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)),
      ordinal: Number(code.slice(0, -2)),
    }));
}

function isSupportedRule(jcalRule: JcalRule): boolean {
  if (!jcalRule.freq || jcalRule.byweekno || jcalRule.byyearday) return false;
  if (jcalRule.bysetpos && (jcalRule.byhour || jcalRule.byminute)) return false;
  const isSubDaily = SUB_DAILY_FREQUENCIES.includes(jcalRule.freq as Frequency);
  return !isSubDaily || !Object.keys(jcalRule).some((partName) => partName.startsWith('by'));
}

function parseRule(property: Property): RecurrenceRule {
  const jcalRule = property[3] as JcalRule;
  if (!isSupportedRule(jcalRule)) throw new UnreadableEventError('invalidRule', jcalRule);
  return {
    frequency: jcalRule.freq as Frequency,
    interval: Number(jcalRule.interval ?? 1),
    count: Number(jcalRule.count) > 0 ? Number(jcalRule.count) : null,
    until: jcalRule.until === undefined ? null : parseDateValue(jcalRule.until, null),
    weekStart: Number(jcalRule.wkst ?? ICAL_MONDAY) - 1,
    byDay: parseWeekdays(jcalRule.byday),
    byMonth: listNumbers(jcalRule.bymonth),
    byMonthDay: listNumbers(jcalRule.bymonthday),
    bySetPosition: listNumbers(jcalRule.bysetpos),
    byHour: listNumbers(jcalRule.byhour),
    byMinute: listNumbers(jcalRule.byminute),
  };
}

/** Throws when the property occurs more than once. */
export function readRule(properties: PropertiesByName, name: 'rrule' | 'exrule' = 'rrule'): RecurrenceRule | null {
  const rules = properties.get(name);
  if (!rules?.[0]) return null;
  if (rules.length > 1) throw new UnreadableEventError('invalidRule', rules);
  return parseRule(rules[0]);
}
