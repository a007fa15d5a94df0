import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SIZES } from '@/constants/tokens';
import { MAX_RADIUS_M, MIN_RADIUS_M, RADIUS_STEP_M } from '@/domain/zone';
import { getDisplayedRadiusM } from '@/domain/zoneForm';
import { useTheme } from '@/hooks/useTheme';
import type { ZoneFormControl } from '@/hooks/useZoneEditor';

/** The width in dp of four digits and the unit at the default font scale. */
const INPUT_TEXT_WIDTH = 56;
const INPUT_PADDING = 40;

export function RadiusField({ control }: { control: ZoneFormControl }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name: 'radiusM' });
  const { value, onChange, onBlur } = field;
  const radiusText = String(value);
  const radiusM = getDisplayedRadiusM(radiusText);

  return (
    <View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <View aria-hidden className="flex-row flex-wrap justify-between gap-x-2 px-1 pt-1">
            <Text variant="overline" tone="muted">
              Radius
            </Text>
            <Text variant="caption" tone="muted">
              {`${MIN_RADIUS_M}–${MAX_RADIUS_M} m`}
            </Text>
          </View>
          <Slider
            aria-label="Radius"
            aria-valuemin={MIN_RADIUS_M}
            aria-valuemax={MAX_RADIUS_M}
            aria-valuenow={radiusM}
            minimumValue={MIN_RADIUS_M}
            maximumValue={MAX_RADIUS_M}
            step={RADIUS_STEP_M}
            value={radiusM}
            minimumTrackTintColor={colors.primaryBright}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.primaryBright}
            onValueChange={(sliderValue) => onChange(String(sliderValue))}
            style={{ height: SIZES.touch }}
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
