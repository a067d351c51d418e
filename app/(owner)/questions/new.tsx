export { AskScreen as default } from '@/features/consultations/ask/ask-screen';
