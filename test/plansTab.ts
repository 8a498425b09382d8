import { fireEvent, screen } from '@testing-library/react-native';
import { selectPlans } from '../src/database/plans';
import { toSchedule } from '../src/domain/plans/planSchedule';
import { MONTH_HEIGHT } from '../src/features/plans/calendar/monthGeometry';
import { flushUpdates } from './createUser';
import { renderApp, type RenderAppOptions, type TestApp } from './renderApp';

export async function openPlansTab(options: RenderAppOptions = {}) {
  const app = await renderApp(options);
  await app.press('Plans');
  return app;
}

/** Scrolls the month list to `monthCount` month heights below the offset at which it opened. */
export async function scrollMonthList(monthCount: number) {
  const monthList = screen.getByLabelText('Months');
  const offset = monthList.props.contentOffset.y + monthCount * MONTH_HEIGHT;
  await fireEvent.scroll(monthList, { nativeEvent: { contentOffset: { x: 0, y: offset } } });
  await flushUpdates();
}

export function listPlans({ database }: TestApp) {
  return selectPlans(database, undefined);
}

export function listPlanStartDates(app: TestApp) {
  return listPlans(app).map(({ timing }) => toSchedule(timing).startDate);
}
