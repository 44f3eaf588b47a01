import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import { SectionList, StyleSheet, View } from 'react-native';

import { Backdrop } from '../../components/Backdrop';
import { Button } from '../../components/Button';
import { CardListRow } from '../../components/CardList';
import { EmptyState, LoadingState, ReadErrorState } from '../../components/EmptyState';
import { DocumentTextIcon } from '../../components/icons';
import { ReportRow } from '../../components/ReportRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useContentBottomPadding } from '../../components/useBottomInset';
import { useCurrentTime } from '../../components/useCurrentTime';
import { readHome } from '../../db/home';
import { selectReadResult } from '../../redux/catalogQueries';
import { databaseApi, defineRead } from '../../redux/databaseApi';
import { BLOCK_GAP, GUTTER } from '../../theme';
import { CloudBanner } from '../subscription/CloudBanner';
import { DayTotals } from './DayTotals';
import { HomeHeader } from './HomeHeader';
import { ScanCard } from './ScanCard';
import { SyncBadge } from './SyncBadge';

const { useReadHomeQuery } = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    // The local day is only the cache key, which makes the query run again after midnight.
    readHome: build.query(defineRead((storage, _localDay: string) => readHome(storage))),
  }),
});

export function HomeScreen() {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const paddingBottom = useContentBottomPadding();
  const localDay = format(currentTime, 'yyyy-MM-dd');
  const {
    data: home,
    isError,
    refetch,
  } = useReadHomeQuery(localDay, { selectFromResult: selectReadResult });
  const todaySection = { key: 'today', data: home?.todayReports ?? [] };
  const earlierSection = { key: 'earlier', data: home?.earlierReports ?? [] };

  function renderTodayState() {
    if (isError) return <ReadErrorState onRetry={refetch} />;
    if (!home) return <LoadingState />;
    if (home.todayReports.length > 0) return null;
    return (
      <EmptyState
        icon={DocumentTextIcon}
        title="No reports today"
        message="Scan a machine to start the first one."
      />
    );
  }

  return (
    <Backdrop>
      <HomeHeader currentTime={currentTime} />
      <SectionList
        sections={earlierSection.data.length > 0 ? [todaySection, earlierSection] : [todaySection]}
        keyExtractor={(report) => report.id}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        ListHeaderComponent={
          <View>
            <View style={styles.blocks}>
              <CloudBanner />
              <ScanCard />
              {home && <DayTotals home={home} />}
            </View>
            <View style={styles.todayHeader}>
              <SectionHeader title="Today's reports" trailing={<SyncBadge />} />
            </View>
            {renderTodayState()}
          </View>
        }
        renderSectionHeader={({ section }) =>
          section.key === 'earlier' ? (
            <View style={styles.earlierHeader}>
              <SectionHeader title="From earlier days" caption="Unfinished or not synced" />
            </View>
          ) : null
        }
        renderItem={({ item, index, section }) => (
          <CardListRow index={index} rowCount={section.data.length}>
            <ReportRow report={item} />
          </CardListRow>
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          <Button
            variant="secondary"
            icon={DocumentTextIcon}
            label="All my reports"
            onPress={() => navigation.navigate('Reports')}
          />
        }
      />
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: BLOCK_GAP },
  todayHeader: { paddingTop: 3, paddingBottom: 3 },
  earlierHeader: { paddingVertical: BLOCK_GAP },
  footer: { marginTop: BLOCK_GAP },
});
