import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { explainMode } from '@/domain/automation/modeExplanation';
import type { AutomationStatus } from '@/domain/automation/status';
import { MODE_LABELS, RINGER_MODES } from '@/domain/ringerMode';
import { useClock } from '@/hooks/useClock';

const FIRST_MODE_LABEL = new RegExp(`^(.*?)(${Object.values(MODE_LABELS).join('|')})(.*)$`);

type ModeExplanationTextProps = {
  status: AutomationStatus;
  /** Limits the reason and the next step each. */
  numberOfLines?: number;
};

export function ModeExplanationText({
  status,
  numberOfLines,
}: ModeExplanationTextProps): ReactElement {
  const { formatTime } = useClock();
  const { reason, nextStep, nextStepAt } = explainMode(status);

  return (
    <View accessible aria-live="polite">
      <Text weight="semibold" numberOfLines={numberOfLines} className="text-center">
        {reason}
      </Text>
      <Text tone="muted" numberOfLines={numberOfLines} className="text-center">
        {highlightMode(nextStepAt ? `${nextStep} at ${formatTime(nextStepAt)}` : nextStep)}
      </Text>
    </View>
  );
}

/** Gives the first mode label in `phrase` the colour of its mode. */
function highlightMode(phrase: string): ReactNode {
  const [, prefix, label, suffix] = FIRST_MODE_LABEL.exec(phrase) ?? [];
  const mode = RINGER_MODES.find((candidate) => MODE_LABELS[candidate] === label);
  if (!mode) return phrase;

  return (
    <>
      {prefix}
      <Text variant="inline" tone={mode}>
        {label}
      </Text>
      {suffix}
    </>
  );
}
