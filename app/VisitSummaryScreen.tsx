import { useState, type ReactElement } from 'react';
import { Screen } from '../src/components/common/Screen';
import { Segments } from '../src/components/common/Segments';
import { VisitSummary } from '../src/components/patterns/VisitSummary';
import type { Option } from '../src/constants/labels';
import type { VisitRange } from '../src/domain/visitReport';
import { useVisitReport } from '../src/hooks/useReports';
import type { StackProps } from './routes';

const RANGES: readonly Option<VisitRange>[] = [
  { value: 3, label: '3 months' },
  { value: 6, label: '6 months' },
  { value: 12, label: '12 months' },
];

export function VisitSummaryScreen({ navigation }: StackProps<'VisitSummary'>): ReactElement {
  const [range, setRange] = useState<VisitRange>(3);
  const report = useVisitReport(range);
  return (
    <Screen title="Visit summary" onBack={() => navigation.goBack()}>
      <Segments label="Period" options={RANGES} value={range} onChange={setRange} />
      {report && <VisitSummary report={report} />}
    </Screen>
  );
}
