import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { type Control, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { AutomationStatus } from '@/domain/automation/status';
import type { Zone } from '@/domain/zone';
import { getSaveHint } from '@/domain/zoneForm';
import { createZoneSchema, type ValidZoneInput, type ZoneInput } from '@/domain/zoneSchema';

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
  hasUnsavedChanges: boolean;
  /** Says why Save is disabled. `null` while the form is valid. */
  saveHint: string | null;
  saveZone: () => void;
  /** `null` for a new zone. */
  deleteZone: (() => void) | null;
};

/** The form that both editors share. The editor closes after a save or a delete. */
export function useZoneEditor({ initialValues, otherZones, status }: ZoneEditorData): ZoneEditor {
  const navigation = useNavigation();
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
  const [isClosing, setIsClosing] = useState(false);
  const saveMutation = useSaveZoneMutation();
  const deleteMutation = useDeleteZoneMutation();
  // A ref, because the second press of a double tap can arrive before the next render.
  const isSavingRef = useRef(false);
  const zoneId = initialValues.id;

  // Navigation waits for the render that disables the discard guard.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  function closeEditor(): void {
    setIsClosing(true);
  }

  function saveValidZone(input: ValidZoneInput): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    saveMutation.mutate(
      { input, onStored: closeEditor },
      {
        onError: () => {
          isSavingRef.current = false;
        },
      },
    );
  }

  return {
    form,
    hasUnsavedChanges: form.formState.isDirty && !isClosing,
    saveHint: getSaveHint(schema, values),
    saveZone: () => void form.handleSubmit(saveValidZone)(),
    deleteZone: zoneId ? () => deleteMutation.mutate(zoneId, { onSuccess: closeEditor }) : null,
  };
}
