export { formatCount } from './count';
export { categoryLabels, DELETED_ACCOUNT_NAME, listOptions, specialtyLabels, speciesLabels } from './labels';
export { deviceLocale } from './locale';
export { formatDistance, formatWeight, parseWeight } from './measurements';
export { collapseWhitespace, joinDetails } from './text';
