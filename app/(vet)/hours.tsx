export { HoursScreen as default } from '@/features/schedule/hours-screen';
