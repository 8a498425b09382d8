import type { Command } from '../../src/commands/store';
import type { Database } from '../../src/database/database';
import { addDays } from '../../src/domain/dates';
import type { Timetable } from '../../src/domain/model';
import { fromMinuteOfDay, toInstant, toLocalDate } from '../../src/domain/times';
import type { SeededRandom } from '../SeededRandom';

/** `timetable` is the active one. */
export type CommandContext = { database: Database; now: number; random: SeededRandom; timetable: Timetable };

/** Returns undefined when the stored data offers the command no target. */
export type CommandFactory = (context: CommandContext) => Command<unknown> | undefined;

const CHARACTERS = Array.from('abZ9éß授業😀"\'\\,;%_<>{}');

export function pickOption<Option>({ random }: CommandContext, options: readonly Option[]) {
  return random.pickItem(options) as Option;
}

/** One text in five has exactly `maxLength` code points. */
export function pickText(context: CommandContext, maxLength: number) {
  const length = context.random.getBoolean(0.2) ? maxLength : context.random.getInteger(1, 12);
  return Array.from({ length }, () => pickOption(context, CHARACTERS)).join('');
}

export function pickOptionalText(context: CommandContext, maxLength: number) {
  return context.random.getBoolean() ? pickText(context, maxLength) : null;
}

export function pickDate({ now, random }: CommandContext, minDayOffset = -14, maxDayOffset = 14) {
  return addDays(toLocalDate(now), random.getInteger(minDayOffset, maxDayOffset));
}

export function pickTimeRange({ random }: CommandContext) {
  const startMinute = random.getInteger(0, 1380);
  return { startTime: fromMinuteOfDay(startMinute), endTime: fromMinuteOfDay(startMinute + 50) };
}

export function pickInstant(context: CommandContext) {
  return toInstant(pickDate(context), pickTimeRange(context).startTime);
}
