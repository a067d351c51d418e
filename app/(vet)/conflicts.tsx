export { ConflictsScreen as default } from '@/features/schedule/conflicts-screen';
