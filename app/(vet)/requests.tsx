export { RequestsScreen as default } from '@/features/schedule/requests/requests-screen';
