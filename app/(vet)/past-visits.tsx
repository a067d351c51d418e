export { PastBookingsScreen as default } from '@/features/schedule/past-bookings-screen';
