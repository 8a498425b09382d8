import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { LocalDate } from '../../../domain/dates';
import { useServices } from '../../../services/ServicesProvider';
import { ListRow } from '../../../ui/ListRow';
import { usePickerState } from '../../../ui/usePickerState';

type AddDateRowProps = { label: string; initialDate: LocalDate; onAdd: (date: LocalDate) => void };

/** Opens the date picker at once, so a one-day entry needs no further step. */
export function AddDateRow({ label, initialDate, onAdd }: AddDateRowProps): ReactElement {
  const { DatePicker } = useServices().pickers;
  const { isOpen, openPicker, pickerHandlers } = usePickerState(onAdd);

  return (
    <>
      <ListRow title={label} tone="accent" icon={Plus} onPress={openPicker} />
      {isOpen && <DatePicker title={label} value={initialDate} {...pickerHandlers} />}
    </>
  );
}
