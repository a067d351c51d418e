export { GroupStack as default } from '@/core/navigation/group-stack';
