import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { AddressResult } from '@/device/AddressSearch';
import type { AutomationStatus } from '@/domain/automation/status';
import type { Coordinates, Position } from '@/domain/geometry';

import { useInitialPositionQuery, useLocateMutation } from './usePosition';
import type { ZoneFormControl } from './useZoneEditor';

export type LocationProblem = 'permissionMissing' | 'locationOff' | 'noFix';

export type ZoneCenter = {
  center: Coordinates | null;
  /** The search result that `center` was taken from. */
  searchResult: AddressResult | null;
  /** `center` is the middle of a town or an airport, which the user should refine. */
  isApproximate: boolean;
  /** Where the map opens. It may be stale, but it does not change while the user pans. */
  startPosition: Coordinates | null;
  userPosition: Position | null;
  isLocating: boolean;
  locationProblem: LocationProblem | null;
  selectPoint: (point: Coordinates) => void;
  selectSearchResult: (result: AddressResult) => void;
  selectUserPosition: () => void;
};

function getAccessProblem(status: AutomationStatus): LocationProblem | null {
  if (!status.permissions.foregroundLocation) return 'permissionMissing';
  return status.isLocationEnabled ? null : 'locationOff';
}

/** Sets the form's centre from a tap, a search result or the phone's position. */
export function useZoneCenter(control: ZoneFormControl, status: AutomationStatus): ZoneCenter {
  const { field: lat } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const [searchResult, setSearchResult] = useState<AddressResult | null>(null);
  const [locatedPosition, setLocatedPosition] = useState<Position | null>(null);
  const accessProblem = getAccessProblem(status);
  const { data: lastKnownPosition } = useInitialPositionQuery('lastKnown', !accessProblem);
  const { data: initialPosition = null } = useInitialPositionQuery('current', !accessProblem);
  const locateMutation = useLocateMutation();
  const center =
    lat.value === null || lng.value === null ? null : { lat: lat.value, lng: lng.value };

  function selectPoint(point: Coordinates): void {
    // The reset drops the callback of a pending request, so a late position cannot move the centre.
    locateMutation.reset();
    setSearchResult(null);
    lat.onChange(point.lat);
    lng.onChange(point.lng);
  }

  function selectSearchResult(result: AddressResult): void {
    selectPoint(result);
    setSearchResult(result);
  }

  function selectUserPosition(): void {
    locateMutation.mutate(undefined, {
      onSuccess: (result) => {
        if (result.status !== 'found') return;
        setLocatedPosition(result.position);
        selectPoint(result.position);
      },
    });
  }

  function getLocationProblem(): LocationProblem | null {
    const locateStatus = locateMutation.data?.status;
    if (locateStatus === 'noFix') return 'noFix';
    return center === null || locateStatus === 'blocked' ? accessProblem : null;
  }

  return {
    center,
    searchResult,
    isApproximate: searchResult !== null && searchResult.kind !== 'coordinates',
    startPosition: lastKnownPosition ?? initialPosition,
    userPosition: locatedPosition ?? initialPosition,
    isLocating: locateMutation.isPending,
    locationProblem: getLocationProblem(),
    selectPoint,
    selectSearchResult,
    selectUserPosition,
  };
}
