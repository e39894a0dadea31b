import { useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { Screen } from '../../src/components/common/Screen';
import { TextButton } from '../../src/components/common/TextButton';
import { MonthPatterns } from '../../src/components/patterns/MonthPatterns';
import { MonthSwitcher } from '../../src/components/patterns/MonthSwitcher';
import { useMonthReport } from '../../src/hooks/useReports';
import { showInLog, type LogFilter } from '../../src/state/browsing';
import type { TabProps } from '../routes';
import { useInstantScrollToTop } from './useInstantScrollToTop';

export function PatternsScreen({ navigation }: TabProps<'Patterns'>): ReactElement {
  const report = useMonthReport();
  const scrollRef = useRef<ScrollView>(null);
  useInstantScrollToTop(scrollRef);

  function handleFilter(filter: LogFilter): void {
    showInLog(filter);
    navigation.navigate('Log');
  }

  return (
    <Screen
      title="Patterns"
      scrollRef={scrollRef}
      actions={
        <TextButton
          label="Visit summary"
          icon="document-text-outline"
          onPress={() => navigation.navigate('VisitSummary')}
        />
      }
    >
      <MonthSwitcher shown={report?.summary.month} />
      {report && <MonthPatterns report={report} onFilter={handleFilter} />}
    </Screen>
  );
}
