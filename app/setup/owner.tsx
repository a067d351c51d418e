export { OwnerSetupScreen as default } from '@/features/auth/owner-setup-screen';
