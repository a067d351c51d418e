export { EditVetProfileScreen as default } from '@/features/vet-account/edit-vet-profile-screen';
