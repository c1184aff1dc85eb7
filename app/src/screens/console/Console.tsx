import { type ComponentType, type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Chip, ChipGroup, ErrorBoundary, Screen } from '@components/ui';
import { type MayDiscard, UnsavedForms } from '@hooks/useDiscardGuard';
import { consoles } from '@i18n/care';

export type Panel = [label: string, content: ComponentType];

interface ConsoleProps {
  title: string;
  panels: readonly [Panel, ...Panel[]];
}

const LARGE_TEXT = 1.2;

/** A screen of tabs. They wrap, unless large text would leave no room under their rows. */
export function Console({ title, panels }: ConsoleProps): ReactElement {
  const [[open, Content], setPanel] = useState(panels[0]);
  const largeText = useWindowDimensions().fontScale > LARGE_TEXT;
  const [unsaved] = useState(() => new Set<MayDiscard>());

  async function show(panel: Panel): Promise<void> {
    if (panel[0] === open) return;
    for (const mayDiscard of [...unsaved]) if (!(await mayDiscard())) return;
    setPanel(panel);
  }

  const tabs = (
    <ChipGroup role="tablist">
      {panels.map(panel => (
        <Chip
          key={panel[0]}
          role="tab"
          label={panel[0]}
          selected={panel[0] === open}
          aria-checked={undefined}
          aria-selected={panel[0] === open}
          onPress={() => show(panel)}
        />
      ))}
    </ChipGroup>
  );
  return (
    <Screen
      title={title}
      pinned={
        largeText ? (
          <ScrollView horizontal keyboardShouldPersistTaps="handled">
            {tabs}
          </ScrollView>
        ) : (
          tabs
        )
      }
      scroll={false}
      offlineMessage={consoles.offline}
    >
      <ErrorBoundary key={open}>
        <UnsavedForms value={unsaved}>
          <Content />
        </UnsavedForms>
      </ErrorBoundary>
    </Screen>
  );
}
