import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { OptionRow } from '@/components/composites/OptionRow';
import { QueryFallback } from '@/components/composites/QueryFallback';
import { SearchInput } from '@/components/composites/SearchInput';
import { Sheet, type SheetProps } from '@/components/composites/Sheet';
import { Avatar } from '@/components/primitives/Avatar';
import { Skeleton, SkeletonGroup } from '@/components/primitives/Skeleton';
import { Typography } from '@/components/primitives/Typography';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useColleagues } from '@/hooks/users';
import type { UserSummary } from '@/services/generated';

interface PersonListProps {
  selectedId?: string;
  /** People to leave out, besides the user. */
  excludedIds?: string[];
  /** The caller closes the sheet. */
  onSelect: (person: UserSummary) => void;
}

type PersonPickerSheetProps = PersonListProps &
  Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'description'>;

const LIST_SKELETON = (
  <SkeletonGroup>
    <Skeleton className="h-11 rounded-input" />
    <Skeleton className="h-11 rounded-input" />
    <Skeleton className="h-11 rounded-input" />
  </SkeletonGroup>
);

function PersonList(props: PersonListProps & { searchText: string }) {
  const { searchText, selectedId, excludedIds = [], onSelect } = props;
  const { t } = useTranslation('flowDetail', { keyPrefix: 'people' });
  const query = useColleagues(searchText);
  if (!query.data) return <QueryFallback query={query} skeleton={LIST_SKELETON} />;

  const people = query.data.items.filter((person) => !excludedIds.includes(person.id));
  if (people.length === 0) {
    return <EmptyMessage icon="search-outline" title={t('empty')} description={t('emptyHint')} />;
  }
  return (
    <View role="radiogroup">
      {people.map((person) => (
        <OptionRow
          key={person.id}
          label={person.name}
          description={person.email}
          leading={<Avatar name={person.name} />}
          isSelected={person.id === selectedId}
          onPress={() => onSelect(person)}
        />
      ))}
      {query.data.nextCursor ? (
        <Typography variant="detail" color="textMuted" className="py-3 text-center">
          {t('more')}
        </Typography>
      ) : null}
    </View>
  );
}

// Mounted only while the sheet is presented, so that a closed sheet sends no request.
function PersonSearch(props: PersonListProps) {
  const { t } = useTranslation('flowDetail', { keyPrefix: 'people' });
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());

  // The minimum height keeps the search input from jumping as the results change.
  return (
    <View className="min-h-[340px] gap-2">
      <SearchInput
        placeholder={t('search')}
        value={searchText}
        onChangeText={setSearchText}
        isOnCard
      />
      <PersonList {...props} searchText={debouncedText} />
    </View>
  );
}

export function PersonPickerSheet({
  selectedId,
  excludedIds,
  onSelect,
  ...sheetProps
}: PersonPickerSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <PersonSearch selectedId={selectedId} excludedIds={excludedIds} onSelect={onSelect} />
    </Sheet>
  );
}
