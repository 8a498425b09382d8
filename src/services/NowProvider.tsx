import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { LocalDate } from '../domain/dates';
import { toLocalDate, type Instant } from '../domain/times';
import { useServices } from './ServicesProvider';

const NowContext = createContext<Instant | null>(null);
const TodayContext = createContext<LocalDate | null>(null);

/** Reads the clock at the start of every minute and on foreground. It must be inside ServicesProvider. */
export function NowProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock, system } = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => clock.subscribeToMinutes(() => setNow(clock.getNow())), [clock]);
  useEffect(() => system.subscribeToForeground(() => setNow(clock.getNow())), [clock, system]);

  return (
    <TodayContext value={toLocalDate(now)}>
      <NowContext value={now}>{children}</NowContext>
    </TodayContext>
  );
}

/** Re-renders every minute. The value is for display; a command reads `clock.getNow()`. */
export function useNow(): Instant {
  const now = useContext(NowContext);
  if (now === null) {
    throw new Error('useNow must be called inside NowProvider');
  }
  return now;
}

/** Re-renders only when the local date changes. */
export function useToday(): LocalDate {
  const today = useContext(TodayContext);
  if (today === null) {
    throw new Error('useToday must be called inside NowProvider');
  }
  return today;
}
