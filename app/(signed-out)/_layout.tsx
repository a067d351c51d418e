export { GroupStack as default } from '@/core/navigation/group-stack';

export const unstable_settings = { anchor: 'welcome' };
