export { BlocksScreen as default } from '@/features/reports/blocks-screen';
