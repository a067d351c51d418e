import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { ImagesModule } from '../images/images.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PetsModule } from '../pets/pets.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { AnswersRepository } from './answers.repository.js';
import { AnswersService } from './answers.service.js';
import { ConsultationVisibilityService } from './consultation-visibility.service.js';
import { QuestionListsController } from './question-lists.controller.js';
import { QuestionListsRepository } from './question-lists.repository.js';
import { QuestionListsService } from './question-lists.service.js';
import { QuestionStateService } from './question-state.service.js';
import { QuestionsController } from './questions.controller.js';
import { QuestionsRepository } from './questions.repository.js';
import { QuestionsService } from './questions.service.js';

@Module({
  imports: [AccountsModule, ImagesModule, NotificationsModule, PetsModule, RealtimeModule],
  controllers: [QuestionListsController, QuestionsController],
  providers: [
    AnswersRepository,
    AnswersService,
    ConsultationVisibilityService,
    QuestionListsRepository,
    QuestionListsService,
    QuestionStateService,
    QuestionsRepository,
    QuestionsService,
  ],
  exports: [ConsultationVisibilityService, QuestionsService],
})
export class ConsultationsModule {}
