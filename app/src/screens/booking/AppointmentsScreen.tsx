import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Screen } from '@components/ui';
import { appointments, directory } from '@i18n/booking';
import { AppointmentList } from './components/AppointmentList';

export function AppointmentsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title={appointments.title} scroll={false} offlineMessage={appointments.offline}>
      <AppointmentList
        viewer="member"
        whenEmpty={
          <Button
            variant="secondary"
            label={directory.title}
            onPress={() => navigation.navigate('Directory')}
          />
        }
      />
    </Screen>
  );
}
