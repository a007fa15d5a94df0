import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FONT_FAMILIES, SIZES, TYPE_SCALE } from '@/constants/tokens';
import { countCharacters } from '@/domain/text';
import { useTheme } from '@/hooks/useTheme';

import { FieldError } from './FieldError';
import { Text } from './Text';

type TextFieldProps = Omit<TextInputProps, 'className' | 'style'> & {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Shows a counter such as "6/40". Unlike `maxLength`, it does not truncate the input. */
  counterLimit?: number;
  /** The counter's value, where validation does not count every character of `value`. */
  characterCount?: number;
  /** Shown while there is no `error`. */
  hint?: string;
  error?: string;
  /** Marks the field as invalid when its message is displayed elsewhere. */
  isInvalid?: boolean;
  /** Follows the value, such as "m". `label` names the unit for screen readers. */
  unit?: string;
  ref?: Ref<TextInput>;
};

function getBorderClass(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) return 'border-danger';
  return isFocused ? 'border-primary-bright' : 'border-track';
}

export function TextField({
  label,
  value,
  isLabelHidden = false,
  counterLimit,
  characterCount = countCharacters(value),
  hint,
  error,
  isInvalid = Boolean(error),
  unit,
  multiline,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const layoutClass = multiline ? 'gap-1.5 py-3' : 'flex-row items-center';

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text variant="overline" tone="muted" className="px-1 pt-2">
          {label}
        </Text>
      )}
      <View
        className={`rounded-input border bg-card ${layoutClass} ${getBorderClass(isInvalid, isFocused)}`}
      >
        <TextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          selectionColor={colors.accentBorder}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            multiline ? styles.multiline : styles.singleLine,
            unit !== undefined && styles.beforeUnit,
            { color: colors.foreground },
          ]}
          {...inputProps}
        />
        {unit !== undefined && (
          <Text aria-hidden tone="muted" className="pr-4">
            {unit}
          </Text>
        )}
        {counterLimit !== undefined && (
          <Text
            variant="secondary"
            tone={characterCount > counterLimit ? 'danger' : 'muted'}
            className={`pr-4 ${multiline ? 'self-end' : ''}`}
          >
            {`${characterCount}/${counterLimit}`}
          </Text>
        )}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="secondary" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_SCALE.lead.fontSize,
    paddingHorizontal: 16,
    // The container's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  singleLine: { flex: 1, minWidth: 0, minHeight: SIZES.touch, paddingVertical: 14 },
  beforeUnit: { paddingRight: 4, textAlign: 'right' },
  // The container has the vertical padding, so that scrolled text stays clear of its border.
  multiline: {
    height: 162,
    paddingVertical: 0,
    lineHeight: TYPE_SCALE.lead.lineHeight,
    textAlignVertical: 'top',
  },
});
