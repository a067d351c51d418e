export { getDemoId } from '../../../server/dev/demo-data/demo-id';
export { pressButton } from './press-button';
export { captureScreen, captureState, type Fixtures } from './scenarios';
export * from './sign-in';
