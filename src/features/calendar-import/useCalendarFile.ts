import { useEffect, useState } from 'react';

import { decodeCalendar } from '../../domain/calendar-file/decodeCalendar';
import { readCalendar } from '../../domain/calendar-import/analyzeCalendar';
import type { CalendarAnalysis } from '../../domain/calendar-import/types';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { toLocalDate } from '../../domain/times';
import type { IncomingFile } from '../../services/files';
import { useServices } from '../../services/ServicesProvider';
import type { FailureCause } from './importMessages';
import { runInSlices } from './runInSlices';

type CalendarFileState =
  | { kind: 'reading'; progress: number }
  | { kind: 'refused'; cause: FailureCause }
  | { kind: 'analyzed'; analysis: CalendarAnalysis };

/** Reads and analyzes `file`. Unmounting cancels the work. */
export function useCalendarFile(file: IncomingFile): CalendarFileState {
  const { clock } = useServices();
  const [state, setState] = useState<CalendarFileState>({ kind: 'reading', progress: 0 });

  useEffect(() => {
    const controller = new AbortController();
    async function readFile(): Promise<CalendarFileState | null> {
      if (file.size > MAX_FILE_BYTES) return { kind: 'refused', cause: 'fileTooLarge' };
      const text = decodeCalendar(await file.readBytes());
      return runInSlices(readCalendar(text, toLocalDate(clock.getNow())), {
        signal: controller.signal,
        onProgress: (progress) => setState({ kind: 'reading', progress }),
      });
    }
    readFile().then(
      (result) => result && setState(result),
      () => setState({ kind: 'refused', cause: 'unreadableFile' }),
    );
    return () => controller.abort();
  }, [file, clock]);

  return state;
}
