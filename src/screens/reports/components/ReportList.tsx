import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, type ListRenderItem, type ViewStyle } from 'react-native';
import { styled } from 'styled-components/native';
import { SceneArt } from '../../../art/SceneArt';
import { BlankState } from '../../../components/common/BlankState';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { usePagePadding } from '../../../components/layout/usePagePadding';
import { monthOf } from '../../../domain/time/calendar';
import { useFormat } from '../../../hooks/useFormat';
import { useListWindow } from '../../../hooks/useListWindow';
import { useToday } from '../../../hooks/useToday';
import { useDeleteReport } from '../hooks/useDeleteReport';
import { useReportsSince } from '../hooks/useReportsSince';
import { listItemsOf, type ListItem } from '../logic/listItems';
import { ReadFailure } from './ReadFailure';
import { SwipeableReportRow } from './SwipeableReportRow';

interface Props {
  header: ReactElement;
  /** Shown under the header in place of the rows. */
  instead: ReactElement | null;
  selectedId: string | undefined;
  onOpen: (sessionId: string) => void;
}

/** With fewer, the list could end on screen and so never be scrolled to ask for more. */
const FEWEST_ITEMS = 20;

/** A browser lays a flex column out all over again for each row that comes or goes, unlike a block. */
const AS_BLOCK = Platform.select<object>({
  web: { display: 'block', marginHorizontal: 'auto', width: '100%' },
}) as ViewStyle;

const keyOf = (item: ListItem): string => (typeof item === 'string' ? item : item.id);

export function ReportList({ header, instead, selectedId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const onDelete = useDeleteReport();
  const listWindow = useListWindow(5);
  const [swiping, setSwiping] = useState(false);
  const [since, setSince] = useState(monthOf(useToday()));
  const reading = useReportsSince(since);
  const { olderMonth } = reading;
  const items = useMemo(() => listItemsOf(reading.reports), [reading.reports]);
  const padding = usePagePadding({ wide: instead !== null });
  const flow = !instead && items.length > 0 && AS_BLOCK;

  // The end is reported only once, so reading goes on until there is more to scroll to.
  const [wanted, setWanted] = useState(FEWEST_ITEMS);
  if (items.length < wanted && olderMonth && reading.status !== 'reading' && !instead) {
    setSince(olderMonth);
  }

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) =>
      typeof item === 'string' ? (
        <MonthHeading title={format.month(item)} />
      ) : (
        <SwipeableReportRow
          report={item}
          selected={item.id === selectedId}
          onOpen={onOpen}
          onDelete={onDelete}
          onSwiping={setSwiping}
        />
      ),
    [format, onDelete, onOpen, selectedId],
  );

  const blank = (
    <BlankState
      art={<SceneArt scene="reports" size={200} />}
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
    />
  );

  return (
    <FlatList
      testID="report-list"
      style={flow}
      contentContainerStyle={[padding, flow]}
      data={instead ? [] : items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      strictMode
      ListHeaderComponent={header}
      ListEmptyComponent={instead ?? (reading.status === 'whole' ? blank : undefined)}
      ListFooterComponent={instead ? undefined : <ReadFailure reading={reading} />}
      scrollEnabled={!swiping}
      initialNumToRender={9}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      {...listWindow}
      onEndReachedThreshold={1}
      onEndReached={() => setWanted(Math.max(wanted, items.length + 1))}
    />
  );
}

const MonthHeading = styled(SectionHeading)`
  padding: ${({ theme }) => `${theme.space.md}px 0 ${theme.space.sm}px`};
`;
