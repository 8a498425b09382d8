import type { Page } from 'playwright-core';

import type { Translate } from '../../src/i18n/catalog';
import { longPress, pickValue, press, typeText } from '../harness/actions';
import type { Scenario } from '../harness/scenario';

const FULL_FORM_HEIGHT = 1400;
const TIME_RANGE = String.raw`\d+:\d\d( [AP]M)?.\d+:\d\d`;
/** The accessible name of a session row on Home: the course, then its time. */
const SESSION_ROW = new RegExp(`^[^,]+, ${TIME_RANGE}`);
/** The accessible name of a slot row in Class Edit, which starts with a weekday. */
const SLOT_ROW = new RegExp(`^(\\w+day|.曜日)\\s.*${TIME_RANGE}`);
const MONDAY = /^(Monday|月曜日)$/;
const WEDNESDAY = /^(Wednesday|水曜日)$/;
const SATURDAY = /^(Saturday|土曜日)$/;

type Steps = NonNullable<Scenario['steps']>;

async function openNewCourse(page: Page, t: Translate): Promise<void> {
  await press(page, t('navigation.timetable'));
  await press(page, new RegExp(`${t('grid.period', { period: 2 })}.+${t('grid.freeCell')}$`));
}

async function openCourseEdit(page: Page, t: Translate): Promise<void> {
  await press(page, SESSION_ROW);
  await press(page, t('common.edit'));
}

async function openSlotEditor(page: Page, t: Translate): Promise<void> {
  await openCourseEdit(page, t);
  await press(page, SLOT_ROW);
}

async function openSessionEdit(page: Page, t: Translate): Promise<void> {
  await longPress(page, SESSION_ROW);
  await press(page, t('sessions.menu.move'));
}

function openSessionCreate(menuKey: 'sessions.addExam' | 'sessions.addMakeUp'): Steps {
  return async (page, t) => {
    await press(page, SESSION_ROW);
    await press(page, t('courseDetail.addSession'));
    await press(page, t(menuKey));
  };
}

export const scenarios: Scenario[] = [
  { name: 'new', options: { sample: 'semester' }, steps: openNewCourse },
  { name: 'edit', options: { sample: 'semester', height: FULL_FORM_HEIGHT }, steps: openCourseEdit },
  { name: 'edit-long-text', options: { sample: 'longText', height: FULL_FORM_HEIGHT }, steps: openCourseEdit },
  { name: 'edit-long-japanese-text', options: { sample: 'longJapaneseText' }, steps: openCourseEdit },
  {
    name: 'conflict-and-permission-denied',
    options: { sample: 'semester', permission: 'denied', height: FULL_FORM_HEIGHT },
    steps: async (page, t) => {
      await openNewCourse(page, t);
      await typeText(page, t('courses.name'), 'Microeconomics');
      await press(page, t('courses.addSlot'));
      await press(page, MONDAY);
      await press(page, t('common.done'));
      await press(page, t('courses.remind'));
    },
  },
  {
    name: 'validation-error',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await openNewCourse(page, t);
      await press(page, t('common.save'));
    },
  },
  {
    name: 'failed-save',
    options: { sample: 'semester', fail: 'write' },
    steps: async (page, t) => {
      await openNewCourse(page, t);
      await typeText(page, t('courses.name'), 'Microeconomics');
      await press(page, t('common.save'));
    },
  },
  {
    name: 'weekday-changed',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await openSlotEditor(page, t);
      await press(page, SATURDAY);
      await press(page, MONDAY);
      await press(page, t('common.done'));
    },
  },
  {
    name: 'delete-dialog',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await press(page, /^Statistics, \d/);
      await press(page, t('common.edit'));
      await press(page, t('courses.delete'));
    },
  },
  {
    name: 'slot-even-weeks',
    options: { sample: 'semester', height: FULL_FORM_HEIGHT },
    steps: async (page, t) => {
      await openSlotEditor(page, t);
      await press(page, t('courses.slot.weekPatterns.even'));
    },
  },
  { name: 'slot-crowded', options: { sample: 'crowded' }, steps: openSlotEditor },
  {
    name: 'slot-errors',
    options: { sample: 'semester', height: FULL_FORM_HEIGHT },
    steps: async (page, t) => {
      await openSlotEditor(page, t);
      await press(page, MONDAY);
      await press(page, t('courses.slot.customTime'));
      await pickValue(page, t('common.endOf', { label: t('courses.slot.time') }), '08:00');
      await press(page, t('courses.slot.weekPatterns.chosen'));
      await press(page, t('common.done'));
    },
  },
  {
    name: 'slot-conflict',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await openSlotEditor(page, t);
      await press(page, WEDNESDAY);
      await press(page, t('courses.slot.period', { period: 5 }));
    },
  },
  {
    name: 'slot-one-date',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await openSlotEditor(page, t);
      await press(page, t('courses.slot.oneDate'));
    },
  },
  { name: 'session-menu', options: { sample: 'semester' }, steps: (page) => longPress(page, SESSION_ROW) },
  { name: 'session-edit-long-text', options: { sample: 'longText' }, steps: openSessionEdit },
  {
    name: 'session-edit-overlap',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await openSessionEdit(page, t);
      await pickValue(page, t('courses.slot.date'), '2025-05-16');
    },
  },
  {
    name: 'session-changed',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await openSessionEdit(page, t);
      await typeText(page, t('courses.room'), 'Hall 3');
      await pickValue(page, t('common.startOf', { label: t('courses.slot.time') }), '15:00');
      await press(page, t('common.save'));
    },
  },
  {
    name: 'session-record-dialog',
    options: { sample: 'semester' },
    steps: async (page, t) => {
      await press(page, SESSION_ROW);
      await press(page, /^(Mon,? 28 Apr|Mon, Apr 28|4月28日).*\d:\d\d/);
      await press(page, t('sessions.menu.cancel'));
    },
  },
  { name: 'add-exam', options: { sample: 'semester' }, steps: openSessionCreate('sessions.addExam') },
  { name: 'add-make-up', options: { sample: 'semester' }, steps: openSessionCreate('sessions.addMakeUp') },
];
