export { DeleteSheet } from './delete-sheet';
export { LoadMoreButton } from './load-more-button';
export { OfflineBanner } from './offline-banner';
export { PagedListScreen } from './paged-list-screen';
export { QueryView } from './query-view';
export { ScreenLoader } from './screen-loader';
export { useErrorToast } from './use-error-toast';
export { WriteErrorBanner } from './write-error-banner';
