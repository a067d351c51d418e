import { createContext, type PropsWithChildren, type ReactElement, use, useMemo, useState } from 'react';

import type { Account } from '@/core/api';
import { useAccountQuery } from '@/core/queries/account';

import type { Session } from './session';
import { useSession } from './use-session';

type SessionStage =
  'restoring' | 'signedOut' | 'loadingAccount' | 'needsAccount' | 'needsVetProfile' | 'ready';

interface AccountState {
  stage: SessionStage;
  /** The most recently loaded account. It is the current one in the stages `needsVetProfile` and `ready`. */
  lastAccount: Account | null;
}

const AccountContext = createContext<AccountState>({ stage: 'restoring', lastAccount: null });

export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const { data: account } = useAccountQuery();
  const stage = getSessionStage(useSession(), account);

  // An open sheet outlives its screen when the session ends, and its content may still call useAccount.
  const [lastAccount, setLastAccount] = useState<Account | null>(null);
  if (account && account !== lastAccount) setLastAccount(account);

  const state = useMemo(() => ({ stage, lastAccount }), [stage, lastAccount]);
  return <AccountContext value={state}>{children}</AccountContext>;
}

export function useSessionStage(): SessionStage {
  return use(AccountContext).stage;
}

/** The signed-in account, for screens behind the sign-in and setup guards. */
export function useAccount(): Account {
  const { lastAccount } = use(AccountContext);
  if (lastAccount === null) throw new Error('useAccount was called before an account was loaded');
  return lastAccount;
}

/** The signed-in account, or null when there is none yet. For setup screens and layouts. */
export function useOptionalAccount(): Account | null {
  const { stage, lastAccount } = use(AccountContext);
  return stage === 'ready' || stage === 'needsVetProfile' ? lastAccount : null;
}

function getSessionStage(session: Session, account: Account | null | undefined): SessionStage {
  if (!session.isRestored) return 'restoring';
  if (session.token === null) return 'signedOut';
  if (account === undefined) return 'loadingAccount';
  if (account === null) return 'needsAccount';
  if (account.role === 'vet' && account.vetStatus === null) return 'needsVetProfile';
  return 'ready';
}
