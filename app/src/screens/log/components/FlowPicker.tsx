import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { type Flow, FLOWS } from '@marea/core';
import { Chip, ChipGroup, Segments } from '@components/ui';
import { flowNames } from '@i18n/common';
import { dayLog } from '@i18n/mood';

const OPTIONS = FLOWS.map(value => ({ value, label: flowNames[value] }));

/** On a narrower screen, measured against her text size, "Medium" would break inside a segment. */
const SEGMENTS_FROM_WIDTH = 320;

interface FlowPickerProps {
  flow: Flow | null;
  onChange: (flow: Flow | null) => void;
}

/** Tapping the chosen flow again takes it back. */
export function FlowPicker({ flow, onChange }: FlowPickerProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const choose = (option: Flow | ''): void => onChange(option === flow ? null : option || null);
  if (width / fontScale >= SEGMENTS_FROM_WIDTH) {
    return (
      <Segments<Flow | ''>
        label={dayLog.flow}
        options={OPTIONS}
        value={flow ?? ''}
        onChange={choose}
      />
    );
  }
  return (
    <ChipGroup role="radiogroup" aria-label={dayLog.flow}>
      {OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          selected={value === flow}
          onPress={() => choose(value)}
        />
      ))}
    </ChipGroup>
  );
}
