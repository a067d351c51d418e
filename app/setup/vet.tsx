export { VetSetupScreen as default } from '@/features/vet-account/vet-setup-screen';
