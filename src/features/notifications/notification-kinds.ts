import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { CalendarPlusIcon } from 'phosphor-react-native/src/icons/CalendarPlus';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { PillIcon } from 'phosphor-react-native/src/icons/Pill';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { SealWarningIcon } from 'phosphor-react-native/src/icons/SealWarning';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';

import type { NotificationKind } from '@/core/queries/notifications';
import type { IconComponent, Tone } from '@/ui';

interface KindProperties {
  destination: 'booking' | 'question' | 'article' | 'profile' | 'reviews' | 'reminder' | 'doseLog' | 'inbox';
  icon: IconComponent;
  tone?: Tone;
}

const PROPERTIES_BY_KIND: Partial<Record<string, KindProperties>> = {
  booking_requested: { destination: 'booking', icon: CalendarPlusIcon, tone: 'warning' },
  booking_accepted: { destination: 'booking', icon: CalendarCheckIcon },
  booking_declined: { destination: 'booking', icon: CalendarXIcon, tone: 'danger' },
  booking_cancelled: { destination: 'booking', icon: CalendarXIcon, tone: 'danger' },
  booking_rescheduled: { destination: 'booking', icon: ArrowsClockwiseIcon, tone: 'warning' },
  booking_completed: { destination: 'booking', icon: StarIcon },
  booking_no_show: { destination: 'booking', icon: CalendarXIcon, tone: 'neutral' },
  booking_reminder: { destination: 'booking', icon: ClockIcon },
  visit_summary: { destination: 'booking', icon: ClipboardTextIcon },
  review_hidden: { destination: 'booking', icon: EyeSlashIcon, tone: 'danger' },
  review_restored: { destination: 'booking', icon: EyeIcon },
  answer_new: { destination: 'question', icon: ChatsCircleIcon },
  answer_hidden: { destination: 'question', icon: EyeSlashIcon, tone: 'danger' },
  answer_restored: { destination: 'question', icon: EyeIcon },
  question_hidden: { destination: 'question', icon: EyeSlashIcon, tone: 'danger' },
  question_restored: { destination: 'question', icon: EyeIcon },
  article_hidden: { destination: 'article', icon: EyeSlashIcon, tone: 'danger' },
  article_restored: { destination: 'article', icon: EyeIcon },
  vet_verified: { destination: 'profile', icon: SealCheckIcon },
  vet_rejected: { destination: 'profile', icon: SealWarningIcon, tone: 'danger' },
  review_new: { destination: 'reviews', icon: StarIcon, tone: 'warning' },
  reminder_due: { destination: 'reminder', icon: BellIcon },
  dose_due: { destination: 'doseLog', icon: PillIcon },
} satisfies Record<NotificationKind, KindProperties>;

/** A server that is newer than the installed app can send a `kind` that is not listed here. */
export function getKindProperties(kind: string): KindProperties {
  return PROPERTIES_BY_KIND[kind] ?? { destination: 'inbox', icon: BellIcon };
}
