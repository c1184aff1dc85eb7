import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { addDays, type CalendarDate, formatDate, shownCycleDay } from '@marea/core';
import { MoodPicker } from '@components/MoodPicker';
import {
  Badge,
  Card,
  EmptyState,
  ErrorState,
  IconButton,
  Row,
  Screen,
  Skeleton,
  Text,
} from '@components/ui';
import { useCycle } from '@hooks/cycle';
import { useToday } from '@hooks/useToday';
import { dayName } from '@i18n/common';
import { dayLog } from '@i18n/mood';
import { useDayForm } from '../useDayForm';
import { BodyCards } from './BodyCards';
import { CardAction } from './CardAction';
import { DayActions } from './DayActions';
import { DraftRow } from './DraftRow';
import { NoteCard } from './NoteCard';
import { TagCard } from './TagCard';

interface DayEditorProps {
  date: CalendarDate;
  onStep: (date: CalendarDate) => void;
  /** Told after each render whether anything is unsaved. */
  onUnsaved?: (unsaved: boolean) => void;
  onDone: () => void;
}

export function DayEditor({ date, onStep, onUnsaved, onDone }: DayEditorProps): ReactElement {
  const today = useToday();
  const form = useDayForm(date);
  const cycleDay = shownCycleDay(date, useCycle());
  const scroll = useRef<ScrollView>(null);
  const { values, change } = form;
  const name = dayName(date, today);

  useEffect(() => onUnsaved?.(form.dirty));

  const steps = (
    <>
      <IconButton
        icon="previous"
        label={dayLog.previous}
        onPress={() => onStep(addDays(date, -1))}
      />
      <IconButton
        icon="next"
        label={dayLog.next}
        disabled={date >= today}
        onPress={() => onStep(addDays(date, 1))}
      />
    </>
  );

  if (date > today || !form.loaded) {
    return (
      <Screen title={name} action={steps}>
        {date > today && (
          <EmptyState icon="calendar" title={dayLog.futureTitle} body={dayLog.futureBody} />
        )}
        {date <= today &&
          (form.error ? (
            <ErrorState error={form.error} onRetry={form.retry} />
          ) : (
            <Skeleton height={140} />
          ))}
      </Screen>
    );
  }

  return (
    <Screen
      title={name}
      action={steps}
      scrollRef={scroll}
      footer={<DayActions form={form} name={name} onDone={onDone} />}
    >
      <Row spread wrap>
        <Text color="quiet">{formatDate(date, 'EEEE d MMMM yyyy')}</Text>
        {cycleDay !== null && <Badge label={dayLog.cycleDay(cycleDay)} />}
      </Row>
      <DraftRow except={date} onOpen={onStep} />
      <Card
        title={dayLog.mood}
        action={
          values.mood !== null && (
            <CardAction
              text={dayLog.clear}
              label={dayLog.clearMood}
              onPress={() => change({ mood: null })}
            />
          )
        }
      >
        <MoodPicker label={dayLog.mood} value={values.mood} onChange={mood => change({ mood })} />
      </Card>
      <TagCard
        stored={values.mood_tags}
        newTag={form.newTag}
        onChange={(mood_tags, typedTag) => change({ mood_tags }, typedTag)}
      />
      <BodyCards date={date} values={values} onChange={change} />
      <NoteCard
        note={values.note}
        onChange={note => change({ note })}
        reveal={() => scroll.current?.scrollToEnd()}
      />
    </Screen>
  );
}
