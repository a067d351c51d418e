export { ArticleEditor as default } from '@/features/articles/editor/article-editor';
