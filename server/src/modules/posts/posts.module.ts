import { Module } from '@nestjs/common';
import { ArticlesModule } from '../articles/articles.module.js';
import { ConsultationsModule } from '../consultations/consultations.module.js';
import { ReviewsModule } from '../reviews/reviews.module.js';
import { PostsRepository } from './posts.repository.js';
import { PostsService } from './posts.service.js';

@Module({
  imports: [ArticlesModule, ConsultationsModule, ReviewsModule],
  providers: [PostsService, PostsRepository],
  exports: [PostsService],
})
export class PostsModule {}
