import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { FILLS, SIZES } from '@/constants/tokens';
import { MAX_RADIUS_M, MIN_RADIUS_M, RADIUS_STEP_M } from '@/domain/zone';
import { getDisplayedRadiusM } from '@/domain/zoneForm';
import { useTheme } from '@/hooks/useTheme';
import type { ZoneFormControl } from '@/hooks/useZoneEditor';

/** The width in dp of four digits and the unit at the default font scale. */
const INPUT_TEXT_WIDTH = 56;
const INPUT_PADDING = 40;
const THUMB_SIZE = 20;

export function RadiusField({ control }: { control: ZoneFormControl }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'radiusM' });
  const { value, onChange, onBlur } = field;
  const radiusText = String(value);
  const radiusM = getDisplayedRadiusM(radiusText);

  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row flex-wrap justify-between gap-x-2 px-1 pt-2">
        <Text variant="overline" tone="muted">
          Radius
        </Text>
        <Text variant="caption" tone="muted">
          {`${MIN_RADIUS_M} to ${MAX_RADIUS_M} m`}
        </Text>
      </View>
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Slider
            // Android ignores `aria-*` props on a library's native component.
            accessibilityLabel="Radius"
            accessibilityValue={{ text: `${radiusM} metres` }}
            aria-valuemin={MIN_RADIUS_M}
            aria-valuemax={MAX_RADIUS_M}
            aria-valuenow={radiusM}
            minimumValue={MIN_RADIUS_M}
            maximumValue={MAX_RADIUS_M}
            step={RADIUS_STEP_M}
            value={radiusM}
            minimumTrackTintColor={colors.primaryBright}
            maximumTrackTintColor={FILLS.neutral.stroke}
            thumbTintColor={colors.primaryBright}
            thumbSize={THUMB_SIZE}
            onValueChange={(sliderValue) => onChange(String(sliderValue))}
            style={styles.slider}
          />
        </View>
        <View style={{ width: INPUT_TEXT_WIDTH * fontScale + INPUT_PADDING }}>
          <TextField
            isLabelHidden
            label="Radius in metres"
            unit="m"
            value={radiusText}
            isInvalid={fieldState.invalid}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The style reaches only a wrapper. As a row, it stretches the native slider to the touch height.
  slider: { height: SIZES.touch, flexDirection: 'row' },
});
