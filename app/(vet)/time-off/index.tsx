export { BlockedPeriodsScreen as default } from '@/features/schedule/blocked-periods/blocked-periods-screen';
