import { isTemporary } from '@api/errors';
import { Button, ErrorState, Notice, Sheet, Skeleton, Stack, Text } from '@components/ui';
import { useAccount } from '@hooks/queries/account';
import { leaving, link } from '@i18n/account';
import { common } from '@i18n/common';
import { type ReactElement, useState } from 'react';
import { LinkProof } from './components/LinkProof';
import { type LinkFlow, type LinkStep, useLinkFlow } from './useLinkFlow';

const TITLES: Record<LinkStep['name'], string> = {
  opening: link.openingTitle,
  proof: link.proofTitle,
  anew: link.anewTitle,
  ask: link.askTitle,
  failed: link.failedTitle,
};

/** A link may be for another account, and must not replace the signed-in one unasked. */
function AskFirst({ token, flow }: { token: string; flow: LinkFlow }): ReactElement {
  const email = useAccount().data?.email;
  return (
    <>
      <Stack gap="xs">
        <Text variant="strong">{link.ask(email)}</Text>
        <Text>{link.askEffect}</Text>
      </Stack>
      {email === null && <Notice tone="danger" message={leaving.noWayBack} />}
      <Stack gap="sm">
        <Button label={link.open} onPress={() => flow.start({ token })} />
        <Button variant="secondary" label={common.cancel} onPress={() => flow.goTo(null)} />
      </Stack>
    </>
  );
}

function StepBody({ step, flow }: { step: LinkStep; flow: LinkFlow }): ReactElement {
  switch (step.name) {
    case 'opening':
      return <Skeleton rows={1} />;
    case 'failed':
      return (
        <ErrorState error={step.error} onRetry={isTemporary(step.error) ? step.retry : undefined} />
      );
    case 'proof':
      return <LinkProof token={step.token} flow={flow} />;
    case 'anew':
      return (
        <>
          <Text>{link.anew}</Text>
          <Stack gap="sm">
            <Button
              label={link.anewConfirm}
              onPress={() => flow.start({ token: step.token, new_account: true })}
            />
            <Button
              variant="secondary"
              label={common.back}
              onPress={() => flow.goTo({ ...step, name: 'proof' })}
            />
          </Stack>
        </>
      );
    case 'ask':
      return <AskFirst token={step.token} flow={flow} />;
  }
}

/** Mount it once, where a change of account does not unmount it. */
export function SignInLink(): ReactElement | null {
  const flow = useLinkFlow();
  // The last step stays on the sheet while it slides away.
  const [shown, setShown] = useState(flow.step);
  if (flow.step && flow.step !== shown) setShown(flow.step);
  if (!shown) return null;
  return (
    <Sheet
      visible={flow.step !== null}
      title={TITLES[shown.name]}
      onClose={() => flow.goTo(null)}
      onHidden={() => setShown(null)}
    >
      <StepBody step={shown} flow={flow} />
    </Sheet>
  );
}
