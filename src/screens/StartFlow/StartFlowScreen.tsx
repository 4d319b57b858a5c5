import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSkeletons } from '@/components/composites/CardSkeletons';
import { ChipGroup } from '@/components/composites/ChipGroup';
import { EmptyMessage } from '@/components/composites/EmptyMessage';
import { PagedList } from '@/components/composites/PagedList';
import { SearchInput } from '@/components/composites/SearchInput';
import { ListLayout } from '@/components/layouts/ListLayout';
import { matchesSearch } from '@/formatting/search';
import { useFormList } from '@/hooks/forms';
import { NoResultsMessage } from '@/screens/shared/NoResultsMessage';

import { FormRow } from './components/FormRow';

export function StartFlowScreen() {
  const { t } = useTranslation('lists');
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const query = useFormList();

  const activeForms = query.data?.filter((form) => form.isActive) ?? [];
  const matchingForms = activeForms
    .filter((form) => category === null || form.category === category)
    .filter((form) => matchesSearch(searchText, [form.name, form.category, form.description]));
  const categories = [...new Set(activeForms.map((form) => form.category))].sort();
  const categoryOptions = [
    { value: null, label: t('startFlow.allCategories') },
    ...categories.map((name) => ({ value: name, label: name })),
  ];

  function clearFilters() {
    setSearchText('');
    setCategory(null);
  }

  const hasForms = activeForms.length > 0;
  const controls = hasForms && (
    <>
      <SearchInput
        placeholder={t('startFlow.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipGroup
        label={t('startFlow.category')}
        options={categoryOptions}
        value={category}
        onChange={setCategory}
      />
    </>
  );
  const empty = hasForms ? (
    <NoResultsMessage description={t('startFlow.noResultsDescription')} onClear={clearFilters} />
  ) : (
    <NoFormsMessage onCheckAgain={() => query.refetch()} />
  );

  return (
    <ListLayout title={t('startFlow.title')} query={query} controls={controls}>
      <PagedList
        query={query}
        items={matchingForms}
        renderItem={({ item }) => <FormRow form={item} />}
        skeleton={<CardSkeletons hasFooter={false} />}
        empty={empty}
      />
    </ListLayout>
  );
}

function NoFormsMessage({ onCheckAgain }: { onCheckAgain: () => unknown }) {
  const { t } = useTranslation('lists');
  return (
    <EmptyMessage
      icon="document-text-outline"
      tone="info"
      title={t('startFlow.empty')}
      action={{ label: t('startFlow.emptyAction'), onPress: onCheckAgain }}
    />
  );
}
