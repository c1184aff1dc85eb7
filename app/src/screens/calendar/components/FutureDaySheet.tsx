import type { ReactElement } from 'react';
import {
  type CalendarDate,
  calendarMarks,
  type CycleOutlook,
  type DayMark,
  formatDate,
} from '@marea/core';
import { Notice, Row, Sheet, Stack, Text } from '@components/ui';
import { calendar, markNames } from '@i18n/calendar';
import { estimates, spanWords } from '@i18n/cycle';
import { ShapeSample } from './DayShape';

interface FutureDaySheetProps {
  date: CalendarDate;
  visible: boolean;
  outlook: CycleOutlook;
  onClose: () => void;
}

function caveat(date: CalendarDate, { estimate, today }: CycleOutlook): string | null {
  if (!estimate) return null;
  const { likelyFrom, likelyTo, daysLate } = estimate;
  if (date >= likelyFrom && date <= likelyTo) {
    return calendar.inRange(spanWords(likelyFrom, likelyTo, today));
  }
  if (daysLate > 0) return calendar.lateAhead;
  return date > likelyTo ? calendar.lessCertain : null;
}

/** A day that has not come has no log, only what is estimated for it. */
export function FutureDaySheet({
  date,
  visible,
  outlook,
  onClose,
}: FutureDaySheetProps): ReactElement {
  const mark = calendarMarks(outlook, date, date)[date] ?? {};
  const parts: DayMark[] = Object.entries(mark).map(part => Object.fromEntries([part]));
  return (
    <Sheet visible={visible} title={formatDate(date, 'EEEE d MMMM')} onClose={onClose}>
      <Stack gap="sm">
        {parts.map(part => (
          <Row key={markNames(part)[0]}>
            <ShapeSample mark={part} />
            <Text variant="strong">{markNames(part)[0]}</Text>
          </Row>
        ))}
        {parts.length === 0 && <Text variant="strong">{calendar.nothingEstimated}</Text>}
        <Text color="quiet">{[caveat(date, outlook), calendar.notYet].join(' ').trim()}</Text>
      </Stack>
      {outlook.estimate && <Notice message={estimates.notContraception} />}
    </Sheet>
  );
}
