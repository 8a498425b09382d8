import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { LocalDate } from '../../../domain/dates';
import { useServices } from '../../../services/ServicesProvider';
import { ListRow } from '../../../ui/ListRow';

type AddDateRowProps = { label: string; initialDate: LocalDate; onAdd: (date: LocalDate) => void };

/** Opens the date picker at once, so a one-day entry needs no further step. */
export function AddDateRow({ label, initialDate, onAdd }: AddDateRowProps): ReactElement {
  const { DatePicker } = useServices().pickers;
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(date: LocalDate): void {
    setIsOpen(false);
    onAdd(date);
  }

  return (
    <>
      <ListRow title={label} tone="accent" icon={Plus} onPress={openPicker} />
      {isOpen && (
        <DatePicker title={label} value={initialDate} onConfirm={handleConfirm} onCancel={() => setIsOpen(false)} />
      )}
    </>
  );
}
