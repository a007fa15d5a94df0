import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_CLASS = 'min-h-touch flex-1 flex-row items-center gap-3 px-3.5 py-3';

type ListRowProps = {
  title: string;
  /** A string, or strings mixed with inline Text. */
  subtitle?: ReactNode;
  /** Follows the title, and wraps below a long one. */
  badge?: ReactNode;
  leading?: ReactNode;
  /** Lies outside the pressable area, so it can be a control. Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces the text of a pressable row for screen readers. */
  'aria-label'?: string;
};

export function ListRow({
  title,
  subtitle,
  badge,
  leading,
  trailing,
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="rowTitle" className="max-w-full">
            {title}
          </Text>
          {badge}
        </View>
        {subtitle ? (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touchable aria-label={ariaLabel} onPress={() => onPress()} className={CONTENT_CLASS}>
          {content}
          {!trailing && <Icon name="chevron-forward" tone="muted" />}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS}>{content}</View>
      )}
      {trailing ? <View className="pr-3.5">{trailing}</View> : null}
    </View>
  );
}
