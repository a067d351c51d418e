export { getDemoId } from '../../../server/dev/demo-data/demo-id';
export { captureScreen, captureState } from './scenarios';
