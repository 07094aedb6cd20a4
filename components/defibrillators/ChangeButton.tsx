import type { ReactElement } from 'react';
import { Button, Notice, useAnnouncement } from '@/components/ui';
import type { TileSources } from '@/src/defibrillators/tileSources';
import { useAreaChange } from '@/src/defibrillators/useOfflineAreas';

interface Props {
  look?: 'secondary' | 'emergency';
  label: string;
  busyLabel?: string;
  /** What to say if the change fails. */
  failure: string;
  change: (sources: TileSources) => Promise<void>;
  onDone: () => void;
}

/** Makes a change to the offline data, and stays for another try if it fails. */
export function ChangeButton({
  look,
  label,
  busyLabel = label,
  failure,
  change,
  onDone,
}: Props): ReactElement {
  const { mutate, isPending, isError } = useAreaChange(change);
  useAnnouncement(isError ? failure : undefined);
  return (
    <>
      {isError && <Notice icon="warning-outline" text={failure} />}
      <Button
        look={look}
        label={isPending ? busyLabel : label}
        disabled={isPending}
        onPress={() => mutate(undefined, { onSuccess: onDone })}
      />
    </>
  );
}
