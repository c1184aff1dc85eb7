import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@components/ui';
import { assistant, symptomChips } from '@i18n/assistant';
import { space } from '@theme/index';

interface SymptomChipsProps {
  chosen: string[];
  onToggle: (symptom: string) => void;
}

/** One line, so that the conversation keeps its room with the keyboard open. */
export function SymptomChips({ chosen, onToggle }: SymptomChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={assistant.symptoms}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {symptomChips.map(symptom => (
        <Chip
          key={symptom}
          label={symptom}
          selected={chosen.includes(symptom)}
          onPress={() => onToggle(symptom)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg, marginTop: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
