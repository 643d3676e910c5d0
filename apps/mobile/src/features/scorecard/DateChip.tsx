import { type ComponentProps, type ReactElement, useState } from 'react';
import { useFormat } from '../../i18n/format';
import { Calendar } from '../../ui/Calendar';
import { Chip } from '../../ui/Chip';

type Props = Omit<ComponentProps<typeof Calendar>, 'onClose'> & {
  title: string;
  dateFormat?: Intl.DateTimeFormatOptions;
};

/** Shows a date, and opens a calendar to change it. */
export function DateChip({ dateFormat, ...calendar }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const label = useFormat().date(calendar.date, dateFormat);
  return (
    <>
      <Chip
        label={label}
        aria-label={`${calendar.title}: ${label}`}
        iconAfter="menu-down"
        onPress={() => setOpen(true)}
      />
      {isOpen && <Calendar {...calendar} onClose={() => setOpen(false)} />}
    </>
  );
}
