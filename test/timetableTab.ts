import { insertTimetable } from '../src/database/timetables';
import type { Timetable } from '../src/domain/model';
import { buildTimetable } from './builders';
import { renderApp, type RenderAppOptions } from './renderApp';

/** Starts the app with one timetable, then opens the Timetable tab. */
export async function openTimetableTab(overrides: Partial<Timetable> = {}, options: RenderAppOptions = {}) {
  const app = await renderApp({
    ...options,
    seed: (database) => {
      insertTimetable(database, buildTimetable(overrides));
      options.seed?.(database);
    },
  });
  await app.press('Timetable');

  async function chooseMenuItem(label: string) {
    await app.press('Timetable menu');
    await app.press(label);
  }

  return { ...app, chooseMenuItem };
}
