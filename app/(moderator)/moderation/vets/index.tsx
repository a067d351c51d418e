export { VerifiedVetSearchScreen as default } from '@/features/moderation/vets/verified-vet-search-screen';
