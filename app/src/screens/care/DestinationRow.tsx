import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '@components/ui';
import { destinations } from '@i18n/care';
import type { IconName } from '@theme/index';

type Destination = keyof typeof destinations;

const ICONS: Record<Destination, IconName> = {
  Assistant: 'assistant',
  Directory: 'professional',
  Appointments: 'appointment',
  Messages: 'message',
  Library: 'article',
  Reels: 'reel',
  Nutrition: 'nutrition',
  PsychologicalSupport: 'support',
  ProfessionalConsole: 'console',
  AdminConsole: 'admin',
};

export function DestinationRow({ to }: { to: Destination }): ReactElement {
  const navigation = useNavigation();
  return <ListRow icon={ICONS[to]} {...destinations[to]} onPress={() => navigation.navigate(to)} />;
}
