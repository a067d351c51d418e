import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { City } from '@/core/queries/cities';
import { useDebouncedValue } from '@/core/time';
import { Column, EmptyState, SearchField, Sheet, type SheetStateProps } from '@/ui';

import { CityResults } from './city-results';

const MIN_SEARCH_LENGTH = 2;

/** Keeps the sheet from resizing, and the search field from moving, as results come and go. */
const CONTENT_HEIGHT_RATIO = 0.82;

interface CitySearchProps {
  onSelect: (city: City) => void;
  /** Shown until the user types, such as a "Near you" row. */
  children?: ReactNode;
}

export function CitySheet({
  onSelect,
  children,
  ...sheetProps
}: SheetStateProps & CitySearchProps): ReactElement {
  function selectCity(city: City): void {
    onSelect(city);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} title="Choose a city">
      <CitySearch onSelect={selectCity}>{children}</CitySearch>
    </Sheet>
  );
}

function CitySearch({ onSelect, children = <SearchPrompt /> }: CitySearchProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());

  return (
    <Column gap="md" style={{ minHeight: windowHeight * CONTENT_HEIGHT_RATIO }}>
      <SearchField placeholder="Town or city" value={text} onChangeText={setText} autoFocus />
      {searchText.length < MIN_SEARCH_LENGTH ? (
        children
      ) : (
        <CityResults searchText={searchText} onSelect={onSelect} />
      )}
    </Column>
  );
}

function SearchPrompt(): ReactElement {
  return (
    <EmptyState
      artwork="search"
      title="Where should we look?"
      message="Type the first letters of a town or city."
    />
  );
}
