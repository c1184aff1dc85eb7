import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { Screen, Skeleton } from '@components/ui';
import { common } from '@i18n/common';

export type OnDemandScreen = ComponentType & {
  /** Loads the code ahead of need. A failure is left for the opening to meet and show. */
  warm(): void;
};

/**
 * A screen whose code loads when it is first opened. React's `lazy` would hold it back for 300 ms
 * behind its fallback, however fast the code came.
 */
export function onDemand<Name extends string>(
  importModule: () => Promise<Record<NoInfer<Name>, ComponentType>>,
  name: Name,
): OnDemandScreen {
  let loaded: ComponentType | undefined;
  const load = async (): Promise<ComponentType> => (loaded = (await importModule())[name]);

  function OnDemand(): ReactElement {
    const [{ Content, error }, setState] = useState<{ Content?: ComponentType; error?: unknown }>({
      Content: loaded,
    });
    useEffect(() => {
      if (Content) return;
      load().then(
        screen => setState({ Content: screen }),
        cause => setState({ error: cause }),
      );
    }, [Content]);

    if (error) throw error;
    if (Content) return <Content />;
    return (
      <Screen title={common.loading}>
        <Skeleton />
      </Screen>
    );
  }
  return Object.assign(OnDemand, { warm: () => void load().catch(() => {}) });
}
