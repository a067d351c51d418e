export { NewBlockedPeriodScreen as default } from '@/features/schedule/blocked-periods/new-blocked-period-screen';
