import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { NotificationsModule } from '../notifications/notifications.module.js';
import { PetsModule } from '../pets/pets.module.js';
import { DosesController } from './doses.controller.js';
import { DosesRepository } from './doses.repository.js';
import { DosesService } from './doses.service.js';
import { MedicationCoursesService } from './medication-courses.service.js';
import { ReminderDeliveryService } from './reminder-delivery.service.js';
import { RemindersController } from './reminders.controller.js';
import { RemindersRepository } from './reminders.repository.js';
import { RemindersService } from './reminders.service.js';
import { VaccinationRemindersService } from './vaccination-reminders.service.js';

const EXPORTED_SERVICES = [
  DosesService,
  MedicationCoursesService,
  ReminderDeliveryService,
  RemindersService,
  VaccinationRemindersService,
];

@Module({
  imports: [AccountsModule, NotificationsModule, PetsModule],
  controllers: [RemindersController, DosesController],
  providers: [...EXPORTED_SERVICES, RemindersRepository, DosesRepository],
  exports: EXPORTED_SERVICES,
})
export class RemindersModule {}
