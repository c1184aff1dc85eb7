import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@components/ui';
import { estimates } from '@i18n/cycle';
import { space } from '@theme/index';

export function ExplainLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      icon="info"
      label={estimates.explain}
      onPress={() => navigation.navigate('EstimatesExplained')}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -space.sm },
});
