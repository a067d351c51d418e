export { EditDetailsScreen as default } from '@/features/account/edit-details-screen';
