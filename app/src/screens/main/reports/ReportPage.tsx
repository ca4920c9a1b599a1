import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  Button,
  Card,
  Divider,
  Empty,
  ErrorNotice,
  Fact,
  FilterBar,
  Loaded,
  Notice,
  Screen,
  Text,
  useToast,
} from '../../../components';
import {present} from '../../../services/sheets';
import {useNow, useStall, useSyncState} from '../../../store/hooks';
import type {DayRange} from '../../../utils';
import {stamp} from '../sheets/stamp';
import {useSheets} from '../sheets';
import {blocksOf, type Report} from './report';
import {SectionCard} from './SectionCard';

const mostSheetRows = 1_000;

interface Props {
  title: string;
  range: DayRange;
  /** What else narrows the report, for its sheet. */
  narrowedTo?: string;
  filters: ReactNode;
  report: Report | undefined;
  error: unknown;
  refresh: () => unknown;
}

function Figures({headline, facts, sections}: Report) {
  const {t} = useTranslation();
  const filled = sections.filter(({rows}) => rows.length > 0);
  const lines = facts.map(fact => <Fact key={fact.label} {...fact} />);
  return (
    <>
      <Card>
        <View>
          <Text bold>{headline.label}</Text>
          <Amount size="figure" cents={headline.cents} />
        </View>
        <Divider />
        {/* Lines that can be tapped are tall already, and need no gap. */}
        {facts.every(fact => fact.onPress) ? <View>{lines}</View> : lines}
      </Card>
      {filled.map(section => (
        <SectionCard key={section.title} {...section} />
      ))}
      {filled.length === 0 && (
        <Empty
          icon="chart-box-outline"
          title={t('reports.none')}
          message={t('reports.noneHint')}
        />
      )}
    </>
  );
}

export function ReportPage({
  title,
  range,
  narrowedTo,
  filters,
  report,
  error,
  refresh,
}: Props) {
  const {t} = useTranslation();
  const toast = useToast();
  const sheets = useSheets();
  const stall = useStall();
  const now = useNow();
  const {pending} = useSyncState();
  const caveats = present(pending > 0 && t('reports.unsent'), report?.caveat);

  function preview(shown: Report) {
    if (shown.sections.some(({rows}) => rows.length > mostSheetRows)) {
      toast(t('reports.tooLong', {most: mostSheetRows}));
      return;
    }
    const days = [...new Set(present(range.from, range.to))].join(' ~ ');
    sheets.preview({
      issuer: stall.name,
      title,
      subtitle: present(days || t('dates.all'), narrowedTo).join(' '),
      wide: true,
      blocks: [
        ...blocksOf(shown),
        ...caveats.map(text => ({kind: 'text' as const, text})),
        {
          kind: 'rows',
          rows: [
            {label: t('sheets.printedAt'), value: stamp(now(), stall.timeZone)},
          ],
        },
      ],
    });
  }

  return (
    <Screen
      title={title}
      top={<FilterBar>{filters}</FilterBar>}
      footer={
        report && (
          <Button
            kind="outline"
            icon="printer-outline"
            label={t('reports.printOrShare')}
            onPress={() => preview(report)}
          />
        )
      }>
      {report && <ErrorNotice error={error} />}
      {caveats.map(message => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      <Loaded data={report} error={error} refresh={refresh}>
        {shown => <Figures {...shown} />}
      </Loaded>
    </Screen>
  );
}
