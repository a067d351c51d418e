export { ArticlesScreen as default } from '@/features/articles/lists/articles-screen';
