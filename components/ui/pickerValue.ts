import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatDay } from '@/domain/rules/calendar';
import { facilityInstant, formatTime } from '@/domain/rules/facilityTime';
import type { FieldFrameProps } from './FieldFrame';

export interface PickerFieldProps extends FieldFrameProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, and '' for none. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
  /** Offers to clear the value. */
  optional?: boolean;
}

// No zone changes its clocks on this day, so it has every time.
const STEADY_DAY = '2001-06-13';

/** The phone's pickers speak in the device's own zone. Noon keeps a day clear of both its ends. */
export const PICKER_MODES = {
  date: {
    prompt: 'Choose a date',
    icon: 'calendar-outline',
    toDate: (day: string): Date => (day ? parseISO(`${day}T12:00`) : new Date()),
    fromDate: (date: Date): string => format(date, 'yyyy-MM-dd'),
    inWords: (day: string): string => formatDay(day),
  },
  time: {
    prompt: 'Choose a time',
    icon: 'time-outline',
    toDate: (time: string): Date => parseISO(`${STEADY_DAY}T${time || '12:00'}`),
    fromDate: (date: Date): string => format(date, 'HH:mm'),
    inWords: (time: string): string => formatTime(facilityInstant(STEADY_DAY, time)),
  },
} as const;
