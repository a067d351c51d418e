export { useAccount, useOptionalAccount, useSessionStage } from './account-context';
export { useAuthorizationHeaders, useSession } from './use-session';
