import type { ReactElement } from 'react';
import { BOOKING_NAMES, BOOKING_TYPES, type BookingType } from '@/domain/rules/booking';
import { ChipRow } from './ui/ChipRow';

const OPTIONS = BOOKING_TYPES.map((value) => ({ value, label: BOOKING_NAMES[value] }));

interface Props {
  value: BookingType;
  onChange: (type: BookingType) => void;
}

export function BookingTypeChips(props: Props): ReactElement {
  return <ChipRow label="Type" showLabel options={OPTIONS} {...props} />;
}
