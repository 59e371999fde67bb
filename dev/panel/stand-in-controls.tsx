import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { devOptions } from '@/dev/dev-options';
import type { StandInOptions } from '@/dev/stand-ins/stand-in-options';

export function StandInControls(): ReactElement {
  return (
    <>
      <OptionControl
        label="Model status"
        name="modelStatus"
        choices={{
          Ready: 'ready',
          Unsupported: 'notSupported',
          Off: 'disabled',
          Downloading: 'downloading',
        }}
      />
      <OptionControl
        label="Context size"
        name="contextSize"
        choices={{ '2,048': 2048, '4,096': 4096, '8,192': 8192 }}
      />
      <OptionControl
        label="Writing speed"
        name="wordDelayMs"
        choices={{ Instant: 0, Realistic: 40, Slow: 600 }}
      />
      <OptionControl
        label="Answer"
        name="shouldInventSentence"
        choices={{ Faithful: false, 'Unsupported sentence': true }}
      />
      <OptionControl
        label="Verification"
        name="shouldTimeOutVerification"
        choices={{ Completes: false, 'Times out': true }}
      />
      <OptionControl label="Network" name="isOffline" choices={{ Online: false, Offline: true }} />
      <OptionControl
        label="Private cloud"
        name="cloudBehavior"
        choices={{
          Answers: 'answer',
          Slow: 'delay',
          Refuses: 'refuse',
          Unsupported: 'unsupported',
        }}
      />
      <OptionControl
        label="Plan in the store account"
        name="storePlan"
        choices={{ Free: 'free', Monthly: 'proMonthly', Yearly: 'proYearly', Lifetime: 'lifetime' }}
      />
      <OptionControl
        label="Next purchase"
        name="purchaseOutcome"
        choices={{
          Succeeds: 'purchased',
          Cancelled: 'cancelled',
          Pending: 'pending',
          Fails: 'failed',
        }}
      />
      <OptionControl
        label="Cloud drive"
        name="driveStatus"
        choices={{
          Available: 'available',
          'No folder': 'notConnected',
          Unavailable: 'unavailable',
        }}
      />
    </>
  );
}

interface OptionControlProps<Name extends keyof StandInOptions> {
  label: string;
  name: Name;
  /** Option values by segment label. */
  choices: Record<string, StandInOptions[Name]>;
}

function OptionControl<Name extends keyof StandInOptions>({
  label,
  name,
  choices,
}: OptionControlProps<Name>): ReactElement {
  const value = useStore(devOptions, (options) => options[name]);
  const choiceLabels = Object.keys(choices);
  return (
    <Section label={label}>
      <SegmentedControl
        label={label}
        segments={choiceLabels.map((choiceLabel) => ({ value: choiceLabel, label: choiceLabel }))}
        selectedValue={choiceLabels.find((choiceLabel) => choices[choiceLabel] === value) ?? ''}
        onSelect={(choiceLabel) => devOptions.setState({ [name]: choices[choiceLabel] })}
      />
    </Section>
  );
}
