import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { ImagesModule } from '../images/images.module.js';
import { VetsModule } from '../vets/vets.module.js';
import { ArticleListsController } from './article-lists.controller.js';
import { ArticleListsRepository } from './article-lists.repository.js';
import { ArticleListsService } from './article-lists.service.js';
import { ArticlesController } from './articles.controller.js';
import { ArticlesRepository } from './articles.repository.js';
import { ArticlesService } from './articles.service.js';

@Module({
  imports: [AccountsModule, ImagesModule, VetsModule],
  controllers: [ArticleListsController, ArticlesController],
  providers: [ArticlesService, ArticlesRepository, ArticleListsService, ArticleListsRepository],
  exports: [ArticlesService],
})
export class ArticlesModule {}
