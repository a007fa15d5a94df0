import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { ICON_SIZES } from '@/constants/tokens';
import { CATEGORY_LABELS, FEEDBACK_CATEGORIES, type FeedbackCategory } from '@/domain/feedback';

const CATEGORY_ICONS: Record<FeedbackCategory, IconName> = {
  bug: 'bug',
  idea: 'bulb',
  other: 'chatbubble-ellipses',
};

type CategoryPickerProps = {
  value: FeedbackCategory | null;
  /** Receives `null` when the selected category is pressed again. */
  onChange: (category: FeedbackCategory | null) => void;
};

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel>Topic (optional)</SectionLabel>
      <View role="radiogroup" aria-label="Topic" className="flex-row gap-stack">
        {FEEDBACK_CATEGORIES.map((category) => {
          const isSelected = category === value;
          return (
            <Card
              key={category}
              role="radio"
              aria-label={CATEGORY_LABELS[category]}
              aria-checked={isSelected}
              variant={isSelected ? 'selected' : 'glass'}
              onPress={() => onChange(isSelected ? null : category)}
              className="flex-1 items-center gap-1.5 px-1 py-4"
            >
              <Icon
                name={CATEGORY_ICONS[category]}
                tone={isSelected ? 'accent' : 'muted'}
                size={ICON_SIZES.large}
              />
              <Text variant="label">{CATEGORY_LABELS[category]}</Text>
            </Card>
          );
        })}
      </View>
    </View>
  );
}
