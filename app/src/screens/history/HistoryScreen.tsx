import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  listContent,
  Screen,
  Skeleton,
  Text,
} from '@components/ui';
import { useAllDays } from '@hooks/diary';
import { useTagCatalogue } from '@hooks/tags';
import { useToday } from '@hooks/useToday';
import { history } from '@i18n/mood';
import { space } from '@theme/index';
import { HistoryFilters } from './components/HistoryFilters';
import { HistoryRow } from './components/HistoryRow';
import { historySearch, NO_FILTER } from './search';

const content = [listContent, { gap: space.sm }];

export function HistoryScreen(): ReactElement {
  const today = useToday();
  const catalogue = useTagCatalogue();
  const { days, loaded, error, retry } = useAllDays();
  const [filter, setFilter] = useState(NO_FILTER);
  const search = useMemo(() => historySearch(days, catalogue), [days, catalogue]);
  const applied = useDeferredValue(filter);
  const found = useMemo(() => search(applied), [search, applied]);

  function nothing(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!loaded) return <Skeleton rows={5} />;
    if (days.length === 0)
      return <EmptyState icon="history" title={history.emptyTitle} body={history.emptyBody} />;
    return (
      <EmptyState icon="search" title={history.noMatchTitle} body={history.noMatchBody}>
        <Button variant="secondary" label={history.clear} onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={history.title}
      scroll={false}
      action={
        found.length > 0 && (
          <Text role="status" variant="small" color="quiet" style={{ marginRight: space.sm }}>
            {history.count(found.length)}
          </Text>
        )
      }
    >
      <FlatList
        data={found}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <HistoryRow day={item} today={today} catalogue={catalogue} />}
        ListHeaderComponent={
          days.length > 0 ? (
            <HistoryFilters days={days} filter={filter} onChange={setFilter} />
          ) : null
        }
        ListEmptyComponent={nothing()}
        contentContainerStyle={content}
        initialNumToRender={8}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}
