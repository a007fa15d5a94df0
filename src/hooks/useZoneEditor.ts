import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useRef } from 'react';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { playLightHaptic } from '@/components/ui/haptics';
import type { AutomationStatus } from '@/domain/automation/status';
import type { Zone } from '@/domain/zone';
import { getSaveHint } from '@/domain/zoneForm';
import { createZoneSchema, type ValidZoneInput, type ZoneInput } from '@/domain/zoneSchema';

import { type EditorExit, useEditorExit } from './useEditorExit';
import { useDeleteZoneMutation, useSaveZoneMutation } from './useZones';

export type ZoneFormControl = Control<ZoneInput, unknown, ValidZoneInput>;

export type ZoneEditorData = {
  /** Has an `id` when an existing zone is edited. */
  initialValues: ZoneInput;
  otherZones: readonly Zone[];
  status: AutomationStatus;
};

export type ZoneEditor = {
  form: UseFormReturn<ZoneInput, unknown, ValidZoneInput>;
  exit: EditorExit;
  /** Says why Save is disabled. `null` while the form is valid. */
  saveHint: string | null;
  saveZone: () => void;
  /** `null` for a new zone. */
  deleteZone: (() => void) | null;
};

/** The logic that both editors share. While `onBack` is set, it replaces the back navigation. */
export function useZoneEditor(
  { initialValues, otherZones, status }: ZoneEditorData,
  onBack?: () => void,
): ZoneEditor {
  const hasDndAccess = status.permissions.dndAccess;
  const schema = useMemo(
    () => createZoneSchema({ otherZones, hasDndAccess }),
    [otherZones, hasDndAccess],
  );
  // A field shows its error only after a change or a blur, so a new form opens without errors.
  const form = useForm<ZoneInput, unknown, ValidZoneInput>({
    defaultValues: initialValues,
    resolver: zodResolver(schema),
    mode: 'all',
  });
  const values = useWatch({ control: form.control });
  const exit = useEditorExit(form.formState.isDirty, onBack);
  const saveMutation = useSaveZoneMutation();
  const deleteMutation = useDeleteZoneMutation();
  // A ref, because the second press of a double tap can arrive before the next render.
  const isSavingRef = useRef(false);
  const zoneId = initialValues.id;

  function saveValidZone(input: ValidZoneInput): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    playLightHaptic();
    saveMutation.mutate(
      { input, onStored: exit.closeEditor },
      {
        onError: () => {
          isSavingRef.current = false;
        },
      },
    );
  }

  return {
    form,
    exit,
    saveHint: getSaveHint(schema, values),
    saveZone: () => void form.handleSubmit(saveValidZone)(),
    deleteZone: zoneId
      ? () => deleteMutation.mutate(zoneId, { onSuccess: exit.closeEditor })
      : null,
  };
}
