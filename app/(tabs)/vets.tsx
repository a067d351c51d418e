export { VetSearchScreen as default } from '@/features/vets/search/vet-search-screen';
