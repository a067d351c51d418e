export { FavouriteVetsScreen as default } from '@/features/vets/favourite-vets-screen';
