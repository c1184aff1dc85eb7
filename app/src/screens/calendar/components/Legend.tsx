import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, MoodFace, Row, Text } from '@components/ui';
import { calendar } from '@i18n/calendar';
import { space } from '@theme/index';
import { LogDot } from './DayCell';
import { ShapeSample } from './DayShape';

function Entry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs">
      <View style={styles.sample}>{children}</View>
      <Text variant="caption" color="quiet">
        {label}
      </Text>
    </Row>
  );
}

export function Legend({ withEstimates }: { withEstimates: boolean }): ReactElement {
  return (
    <Row wrap style={styles.legend}>
      <Entry label={calendar.logged}>
        <ShapeSample mark={{ period: 'logged' }} />
      </Entry>
      {withEstimates && (
        <>
          <Entry label={calendar.predicted}>
            <ShapeSample mark={{ period: 'predicted' }} />
          </Entry>
          <Entry label={calendar.fertile}>
            <ShapeSample mark={{ fertile: true }} />
          </Entry>
          <Entry label={calendar.ovulation}>
            <ShapeSample mark={{ ovulation: true }} />
          </Entry>
        </>
      )}
      <Entry label={calendar.mood}>
        <MoodFace mood={4} size={16} />
      </Entry>
      <Entry label={calendar.flow}>
        <Icon name="flow" size={14} color="period" />
      </Entry>
      <Entry label={calendar.otherLog}>
        <LogDot />
      </Entry>
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { padding: space.md, rowGap: space.xs },
  sample: { width: 26, alignItems: 'center' },
});
