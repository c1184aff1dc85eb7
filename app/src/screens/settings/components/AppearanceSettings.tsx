import { Section, Segments } from '@components/ui';
import { settings } from '@i18n/account';
import { setAppearance, useAppearance } from '@store/appearance';
import type { ReactElement } from 'react';

const OPTIONS = (['system', 'light', 'dark'] as const).map(value => ({
  value,
  label: settings.appearances[value],
}));

export function AppearanceSettings(): ReactElement {
  return (
    <Section title={settings.appearance}>
      <Segments
        label={settings.appearance}
        options={OPTIONS}
        value={useAppearance(state => state.appearance)}
        onChange={setAppearance}
      />
    </Section>
  );
}
