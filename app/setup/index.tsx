export { RoleChoiceScreen as default } from '@/features/auth/role-choice-screen';
