import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type CalendarDate, type DayLog, shownTags, type TagCatalogue } from '@marea/core';
import { Card, Icon, MoodFace, Row, Stack, Tappable, Text } from '@components/ui';
import { dayName, flowNames, moodNames } from '@i18n/common';
import { history } from '@i18n/mood';
import { radius, space, useColors } from '@theme/index';

interface HistoryRowProps {
  day: DayLog;
  today: CalendarDate;
  catalogue: TagCatalogue;
}

/** More than two lines can hold. */
const NOTE_PREVIEW = 240;

export const HistoryRow = memo(function HistoryRow({
  day,
  today,
  catalogue,
}: HistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const { date, mood, flow, note } = day;
  const facts = [
    ...shownTags(catalogue, day.mood_tags).map(tag => tag.name),
    ...day.symptoms,
    ...(flow ? [history.flow(flowNames[flow])] : []),
  ];
  return (
    <Tappable onPress={() => navigation.navigate('DayLog', { date })}>
      <Card style={styles.row}>
        <View style={[styles.face, { backgroundColor: colors.moodWash[mood ?? 3] }]}>
          {mood ? <MoodFace mood={mood} size={26} /> : <Icon name="note" />}
        </View>
        <Stack fill gap={0}>
          <Row spread wrap>
            <Text variant="strong">{dayName(date, today)}</Text>
            <Text variant="small" color="quiet">
              {mood ? moodNames[mood] : history.noMood}
            </Text>
          </Row>
          {facts.length > 0 && (
            <Text variant="small" color="quiet" numberOfLines={2}>
              {facts.join(' · ')}
            </Text>
          )}
          {note !== '' && (
            <Text variant="small" numberOfLines={2}>
              {note.slice(0, NOTE_PREVIEW)}
            </Text>
          )}
        </Stack>
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  face: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
