import type { ReactElement } from 'react';
import { CYCLE_LENGTH_RANGE, PERIOD_LENGTH_RANGE } from '@marea/core';
import {
  Card,
  Divider,
  RowGroup,
  Section,
  Segments,
  Stack,
  Stepper,
  SwitchRow,
  Text,
} from '@components/ui';
import { useCycleSettings } from '@hooks/cycle';
import { cycleSettings, days, estimates } from '@i18n/cycle';
import { useWeekStart, type WeekStart } from '@screens/calendar/weekStart';
import { showFailure } from '@store/overlays';

const WEEK_STARTS = Object.entries(cycleSettings.weekStarts).map(([value, label]) => ({
  value: value as WeekStart,
  label,
}));

export function CycleSettings(): ReactElement {
  const { profile, change } = useCycleSettings();
  const [weekStart, saveWeekStart] = useWeekStart();
  // As a step from the stored value, so that quick taps build on each other.
  const stepTo = (field: 'cycle_length' | 'period_length', value: number): void =>
    change(stored => ({ [field]: stored[field] + value - profile[field] }));

  return (
    <Section title={cycleSettings.title}>
      <Card>
        <Stepper
          {...CYCLE_LENGTH_RANGE}
          label={cycleSettings.cycleLength}
          value={profile.cycle_length}
          describe={days}
          onChange={value => stepTo('cycle_length', value)}
        />
        <Stepper
          {...PERIOD_LENGTH_RANGE}
          label={cycleSettings.periodLength}
          value={profile.period_length}
          describe={days}
          onChange={value => stepTo('period_length', value)}
        />
        <Text variant="small" color="quiet">
          {cycleSettings.lengthsHint}
        </Text>
        <Divider />
        <Stack gap="sm">
          <Text variant="small" color="quiet">
            {cycleSettings.weekStart}
          </Text>
          <Segments
            label={cycleSettings.weekStart}
            options={WEEK_STARTS}
            value={weekStart}
            onChange={value => saveWeekStart(value).catch(showFailure)}
          />
        </Stack>
      </Card>
      <RowGroup>
        <SwitchRow
          icon="pause"
          title={estimates.pause}
          detail={cycleSettings.pauseDetail}
          value={profile.estimates_paused}
          onChange={value => change({ estimates_paused: value })}
        />
      </RowGroup>
    </Section>
  );
}
