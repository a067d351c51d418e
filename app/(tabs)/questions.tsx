export { VetQuestionsScreen as default } from '@/features/consultations/lists/vet-questions-screen';
