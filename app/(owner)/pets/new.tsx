export { AddPetScreen as default } from '@/features/pets/details/add-pet-screen';
