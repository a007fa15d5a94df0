import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { AddressResult } from '@/device/AddressSearch';
import type { AutomationStatus } from '@/domain/automation/status';
import type { Coordinates, Position } from '@/domain/geometry';

import { useInitialPositionQuery, useLocateMutation } from './usePosition';
import type { ZoneFormControl } from './useZoneEditor';

export type AccessProblem = 'permissionMissing' | 'locationOff';

export type LocationProblem = AccessProblem | 'noFix';

export type ZoneCenter = {
  center: Coordinates | null;
  /** The search result that `center` was taken from. */
  searchResult: AddressResult | null;
  /** `center` is a town, an airport or a tap on the world view, which the user should refine. */
  isApproximate: boolean;
  /** Where the map opens. It may be stale, but it does not change while the user pans. */
  startPosition: Coordinates | null;
  userPosition: Position | null;
  isLocating: boolean;
  accessProblem: AccessProblem | null;
  /** A banner covers the map, so it shows only before there is a centre or after a failed request. */
  bannerProblem: LocationProblem | null;
  selectMapPoint: (point: Coordinates) => void;
  selectSearchResult: (result: AddressResult) => void;
  selectUserPosition: () => void;
};

function getAccessProblem(status: AutomationStatus): AccessProblem | null {
  if (!status.permissions.foregroundLocation) return 'permissionMissing';
  return status.isLocationEnabled ? null : 'locationOff';
}

/** Sets the form's centre from a tap, a search result or the phone's position. */
export function useZoneCenter(control: ZoneFormControl, status: AutomationStatus): ZoneCenter {
  const { field: lat } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const [searchResult, setSearchResult] = useState<AddressResult | null>(null);
  const [isApproximate, setIsApproximate] = useState(false);
  const [locatedPosition, setLocatedPosition] = useState<Position | null>(null);
  const accessProblem = getAccessProblem(status);
  const { data: lastKnownPosition } = useInitialPositionQuery('lastKnown', !accessProblem);
  const { data: initialPosition = null } = useInitialPositionQuery('current', !accessProblem);
  const locateMutation = useLocateMutation();
  const center =
    lat.value === null || lng.value === null ? null : { lat: lat.value, lng: lng.value };
  const startPosition = lastKnownPosition ?? initialPosition;
  const isWorldView = center === null && startPosition === null;

  function setCenter(point: Coordinates): void {
    // The reset drops the callback of a pending request, so a late position cannot move the centre.
    locateMutation.reset();
    setSearchResult(null);
    lat.onChange(point.lat);
    lng.onChange(point.lng);
  }

  function selectMapPoint(point: Coordinates): void {
    setCenter(point);
    setIsApproximate(isWorldView);
  }

  function selectSearchResult(result: AddressResult): void {
    setCenter(result);
    setIsApproximate(result.kind !== 'coordinates');
    setSearchResult(result);
  }

  function selectUserPosition(): void {
    locateMutation.mutate(undefined, {
      onSuccess: (result) => {
        if (result.status !== 'found') return;
        setLocatedPosition(result.position);
        setCenter(result.position);
        setIsApproximate(false);
      },
    });
  }

  function getBannerProblem(): LocationProblem | null {
    const locateStatus = locateMutation.data?.status;
    if (locateStatus === 'noFix') return 'noFix';
    return center === null || locateStatus === 'blocked' ? accessProblem : null;
  }

  return {
    center,
    searchResult,
    isApproximate,
    startPosition,
    userPosition: locatedPosition ?? initialPosition,
    isLocating: locateMutation.isPending,
    accessProblem,
    bannerProblem: getBannerProblem(),
    selectMapPoint,
    selectSearchResult,
    selectUserPosition,
  };
}
