import { type ReactElement, useState } from 'react';

import { getErrorMessage } from '@/core/api';
import { PagedListScreen } from '@/core/components';
import { type Block, useBlocks, useDeleteBlock } from '@/core/queries/blocks';
import { formatTimeAgo, useNow } from '@/core/time';
import {
  AppText,
  Avatar,
  Button,
  ConfirmSheet,
  EmptyState,
  ListRow,
  ListSkeleton,
  StackHeader,
  useToast,
} from '@/ui';

export function BlocksScreen(): ReactElement {
  const query = useBlocks();
  const now = useNow();
  const [selectedBlock, setSelectedBlock] = useState<Block | null>(null);

  return (
    <>
      <PagedListScreen
        query={query}
        header={<StackHeader title="Blocked accounts" fallbackHref="/settings" />}
        listHeader={
          <AppText color="textMuted">
            You don&apos;t see the reviews, questions, answers or articles of anyone you block. They
            aren&apos;t told, and bookings are not affected.
          </AppText>
        }
        separator="divider"
        getItemKey={(block) => block.id}
        renderItem={(block) => (
          <ListRow
            leading={<Avatar name={block.name} />}
            title={block.name}
            titleLineCount={2}
            subtitle={`Blocked ${formatTimeAgo(block.createdAt, now)}`}
            trailing={
              <Button
                label="Unblock"
                accessibilityLabel={`Unblock ${block.name}`}
                variant="soft"
                size="small"
                onPress={() => setSelectedBlock(block)}
              />
            }
          />
        )}
        skeleton={<ListSkeleton count={3} variant="plain" />}
        empty={
          <EmptyState
            artwork="questions"
            title="Nobody is blocked"
            message="To block someone, open the menu on one of their posts."
          />
        }
      />
      {selectedBlock && <UnblockSheet block={selectedBlock} onClose={() => setSelectedBlock(null)} />}
    </>
  );
}

function UnblockSheet({ block, onClose }: { block: Block; onClose: () => void }): ReactElement {
  const deleteBlock = useDeleteBlock();
  const { showToast } = useToast();

  function handleSuccess(): void {
    onClose();
    showToast({ message: `${block.name} unblocked` });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={`Unblock ${block.name}?`}
      message="You'll see their posts again."
      confirmLabel="Unblock account"
      isLoading={deleteBlock.isPending}
      errorMessage={deleteBlock.error && getErrorMessage(deleteBlock.error)}
      onConfirm={() => deleteBlock.mutate(block.id, { onSuccess: handleSuccess })}
    />
  );
}
