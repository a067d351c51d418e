import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { Fragment, type ReactElement, useState } from 'react';

import { formatCount } from '@/core/format';
import { Button, RowGroup, type Tone } from '@/ui';

/** The props of a record's Badge. */
export interface RecordStatus {
  label: string;
  tone: Tone;
}

interface RecordListProps<Item> {
  items: Item[];
  isPast: (item: Item) => boolean;
  /** Singular, as in "Show 1 earlier dose". */
  pastItemName: string;
  renderRow: (item: Item) => ReactElement;
}

/** Lists the current items, and the past ones on request. */
export function RecordList<Item extends { id: string }>({
  items,
  isPast,
  pastItemName,
  renderRow,
}: RecordListProps<Item>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const currentItems = items.filter((item) => !isPast(item));
  const pastItems = items.filter(isPast);
  const isCollapsible = currentItems.length > 0 && pastItems.length > 0;
  const visibleItems = isCollapsible && !isExpanded ? currentItems : [...currentItems, ...pastItems];

  return (
    <RowGroup>
      {visibleItems.map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {isCollapsible && (
        <Button
          variant="text"
          size="small"
          icon={isExpanded ? CaretUpIcon : CaretDownIcon}
          label={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(pastItems.length, pastItemName)}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}
