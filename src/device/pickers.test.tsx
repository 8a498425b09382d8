import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FakeClock } from '../../test/fakes/FakeClock';
import { FakeSystem } from '../../test/fakes/FakeSystem';
import { I18nProvider } from '../i18n/I18nProvider';
import { NowProvider } from '../services/NowProvider';
import { ServicesProvider } from '../services/ServicesProvider';
import { DARK_COLORS } from '../ui/theme/colors';
import { ThemeProvider } from '../ui/theme/ThemeProvider';
import { devicePickers } from './pickers';

jest.mock('@expo/ui/community/datetime-picker', () => ({ DateTimePicker: jest.fn(() => null) }));

const { DatePicker, TimePicker } = devicePickers;
const isIos = Platform.OS === 'ios';
const props = { title: 'Deadline', onConfirm: jest.fn(), onCancel: jest.fn() };

function renderPicker(picker: ReactElement) {
  const services = {
    clock: new FakeClock(Date.parse('2025-05-12T08:00')),
    system: new FakeSystem(),
    locale: { getLocale: () => ({ languageTag: 'en-US', regionCode: 'US', uses24HourClock: false }) },
  };
  return render(
    <ServicesProvider services={services}>
      <I18nProvider>
        <NowProvider>
          <ThemeProvider appearance="dark">{picker}</ThemeProvider>
        </NowProvider>
      </I18nProvider>
    </ServicesProvider>,
  );
}

function getNativeProps() {
  return jest.mocked(DateTimePicker).mock.lastCall![0];
}

/** Android reports a value when its dialog is confirmed. iOS reports every change, and Done confirms it. */
async function confirmNativeValue(localTime: string) {
  await act(() => getNativeProps().onValueChange!({}, new Date(localTime)));
  if (isIos) {
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

function cancelPicker() {
  return isIos
    ? userEvent.press(screen.getByRole('button', { name: 'Cancel' }))
    : act(() => getNativeProps().onDismiss!());
}

beforeEach(() => jest.clearAllMocks());

test('the date picker opens at local noon, with limits that include both whole days', async () => {
  await renderPicker(<DatePicker {...props} value="2025-05-20" minimumDate="2025-05-01" maximumDate="2025-05-31" />);

  expect(getNativeProps()).toMatchObject({
    mode: 'date',
    value: new Date('2025-05-20T12:00'),
    minimumDate: new Date('2025-05-01T00:00'),
    maximumDate: new Date('2025-05-31T23:59'),
    ...(isIos ? { display: 'inline' } : { presentation: 'dialog' }),
  });
});

test.each([
  ['2025-04-30', '2025-05-01T12:00'],
  ['2025-06-01', '2025-05-31T12:00'],
])('the date %s, outside the limits, opens at %s', async (value, expectedTime) => {
  await renderPicker(<DatePicker {...props} value={value} minimumDate="2025-05-01" maximumDate="2025-05-31" />);

  expect(getNativeProps().value).toEqual(new Date(expectedTime));
});

test("the time picker opens at the given time, in the system's hour cycle", async () => {
  await renderPicker(<TimePicker {...props} value="18:30" />);

  expect(getNativeProps()).toMatchObject({
    mode: 'time',
    value: new Date('2025-05-12T18:30'),
    ...(isIos ? { display: 'spinner' } : { presentation: 'dialog', is24Hour: false }),
  });
});

test("a picker uses the app's theme", async () => {
  await renderPicker(<TimePicker {...props} value="18:30" />);

  expect(getNativeProps()).toMatchObject({ themeVariant: 'dark', accentColor: DARK_COLORS.accent });
});

test('confirming a date reports the local date', async () => {
  await renderPicker(<DatePicker {...props} value="2025-05-20" />);

  await confirmNativeValue('2025-06-01T00:00');

  expect(props.onConfirm.mock.calls).toEqual([['2025-06-01']]);
});

test('confirming a time reports the local time of day', async () => {
  await renderPicker(<TimePicker {...props} value="18:30" />);

  await confirmNativeValue('2025-05-12T07:05');

  expect(props.onConfirm.mock.calls).toEqual([['07:05']]);
});

test('cancelling calls onCancel', async () => {
  await renderPicker(<DatePicker {...props} value="2025-05-20" />);

  await cancelPicker();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
