import { fetchExport } from '@api/services/account';
import { Button, Card, ErrorState, Notice, Screen, Skeleton, Text } from '@components/ui';
import { DiaryError } from '@diary/errors';
import { useAllDays, usePeriods, useProfile, useSyncStatus, useTagRecords } from '@hooks/diary';
import { useToday } from '@hooks/useToday';
import { exportText } from '@i18n/account';
import { APP_NAME, type DayLog, dayLogsCsv, exportedDays } from '@marea/core';
import { shareFile } from '@platform/shareFile';
import type { TextFile } from '@platform/shareFile.types';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

interface ExportCardProps {
  title: string;
  body: string;
  label: string;
  makeFile: () => Promise<TextFile>;
}

function ExportCard({ title, body, label, makeFile }: ExportCardProps): ReactElement {
  const share = useMutation({ mutationFn: async () => shareFile(await makeFile()) });
  return (
    <Card title={title}>
      <Text color="quiet">{body}</Text>
      {share.error && <ErrorState error={share.error} />}
      <Button
        variant="secondary"
        icon="export"
        label={label}
        busy={share.isPending}
        onPress={() => share.mutate()}
      />
    </Card>
  );
}

function Exports({ days }: { days: DayLog[] }): ReactElement {
  const [tags, periods, profile] = [useTagRecords(), usePeriods(), useProfile()];
  const { complete } = useSyncStatus();
  const name = `${APP_NAME.toLowerCase()}-${useToday()}`;

  async function csv(): Promise<TextFile> {
    // A file with days missing would pass for her whole diary.
    if (!complete) throw new DiaryError({ code: 'incomplete', message: exportText.incomplete });
    return { name: `${name}.csv`, type: 'text/csv', text: dayLogsCsv(days, tags) };
  }

  /** The server's records as it stores them, and the diary as she sees it on this device. */
  async function json(): Promise<TextFile> {
    const diary = { profile, periods, days: exportedDays(days, tags) };
    const text = JSON.stringify({ ...(await fetchExport()), diary }, null, 2);
    return { name: `${name}.json`, type: 'application/json', text };
  }

  return (
    <>
      <ExportCard
        title={exportText.csvTitle}
        body={exportText.csvBody}
        label={exportText.csv}
        makeFile={csv}
      />
      <ExportCard
        title={exportText.jsonTitle}
        body={exportText.jsonBody}
        label={exportText.json}
        makeFile={json}
      />
      <Notice icon="privacy" message={exportText.care} />
    </>
  );
}

export function ExportScreen(): ReactElement {
  const { days, loaded, error, retry } = useAllDays();
  return (
    <Screen title={exportText.title} offlineMessage={exportText.offline}>
      {loaded && <Exports days={days} />}
      {!loaded && (error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton rows={2} />)}
    </Screen>
  );
}
