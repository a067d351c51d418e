export { BookingsScreen as default } from '@/features/bookings/list/bookings-screen';
