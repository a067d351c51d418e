import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import type { ReactElement } from 'react';

import type { PostTarget } from '@/core/queries/reports';
import { ActionSheet, MoreButton, useSheetState } from '@/ui';

import { ReportSheet } from './report-sheet';
import { useBlockAuthor } from './use-block-author';

interface PostMenuProps extends PostTarget {
  /** Null for a deleted account, which cannot be blocked. */
  authorName: string | null;
  variant?: 'plain' | 'muted' | 'raised';
  onBlocked?: () => void;
}

/** Report and Block for another account's review, question, answer or article. */
export function PostMenu(props: PostMenuProps): ReactElement {
  // Without the key, a recycled list row would apply its open sheet to another post.
  return <MenuButtonWithSheets key={props.targetId} {...props} />;
}

function MenuButtonWithSheets({
  authorName,
  variant = 'plain',
  onBlocked,
  ...target
}: PostMenuProps): ReactElement {
  const menu = useSheetState();
  const reportSheet = useSheetState();
  const blockAuthor = useBlockAuthor(onBlocked);

  const reportAction = { label: `Report ${target.targetType}`, icon: FlagIcon, onPress: reportSheet.open };
  const blockAction = {
    label: `Block ${authorName}`,
    icon: ProhibitIcon,
    isDestructive: true,
    onPress: () => blockAuthor(target),
  };

  return (
    <>
      <MoreButton label={`Options for this ${target.targetType}`} variant={variant} onPress={menu.open} />
      <ActionSheet
        {...menu.props}
        title="Something wrong?"
        actions={authorName === null ? [reportAction] : [reportAction, blockAction]}
      />
      {reportSheet.props.isOpen && <ReportSheet target={target} onClose={reportSheet.close} />}
    </>
  );
}
