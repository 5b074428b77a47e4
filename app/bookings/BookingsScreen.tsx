import type { ReactElement } from 'react';
import type { ScreenProps } from '@/app/navigation/types';
import { BookingCard } from '@/components/BookingCard';
import { PagedList } from '@/components/PagedList';
import { Button } from '@/components/ui/Button';
import { useWithCompleteProfile } from '@/hooks/account';
import { useBookings } from '@/hooks/bookings';

export function BookingsScreen({ navigation }: ScreenProps<'Bookings'>): ReactElement {
  const withProfile = useWithCompleteProfile();
  return (
    <PagedList
      title="Bookings"
      line="Training and camera operators."
      ghost="Book"
      query={useBookings()}
      keyOf={({ id }) => id}
      renderItem={(booking) => (
        <BookingCard
          booking={booking}
          onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        />
      )}
      empty={{
        icon: 'stopwatch-outline',
        title: 'No bookings yet',
        line: 'Book a training, or have a game filmed.',
      }}
      footer={<Button label="Book a slot" onPress={() => withProfile(() => navigation.navigate('Book'))} />}
    />
  );
}
