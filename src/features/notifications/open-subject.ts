import { router } from 'expo-router';

import type { Account } from '@/core/api';

import { getKindProperties } from './notification-kinds';

export function openSubject(
  { kind, subjectId }: { kind: string; subjectId: string },
  role: Account['role'],
): void {
  switch (getKindProperties(kind).destination) {
    case 'booking':
      return router.navigate(role === 'vet' ? `/visits/${subjectId}` : `/bookings/${subjectId}`);
    case 'question':
      return router.navigate(`/questions/${subjectId}`);
    case 'article':
      return router.navigate(`/articles/${subjectId}`);
    case 'reviews':
      return router.navigate(`/vets/${subjectId}/reviews`);
    case 'reminder':
      return router.navigate(`/reminders/${subjectId}`);
    case 'doseLog':
      return router.navigate(`/doses/${subjectId}`);
    case 'inbox':
      return router.navigate('/notifications');
    case 'profile':
      // From a screen above the tabs, navigating to a tab would push a second tab navigator.
      return router.canDismiss() ? router.dismissTo('/profile') : router.navigate('/profile');
  }
}
