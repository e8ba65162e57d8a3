import { EmptyState, Notice, PermissionPrompt, Skeleton } from '../../../components';

const FAILURE_TEXTS = {
  slow: {
    title: 'Still looking for your location',
    hint: 'It can take longer indoors. Meanwhile, search a town or city above.',
  },
  unavailable: {
    title: "We can't find your location",
    hint: 'Check that location is switched on, or search a town or city above.',
  },
};

/** Explains why there is no position. `location` is the result of `usePosition`. */
export function LocationFallback({ location }) {
  if (location.lacksPermission) {
    return (
      <PermissionPrompt
        permission={location.permission}
        icon="location-outline"
        title={location.permission.isDenied ? 'Search for your store' : 'Find stores near you'}
        hint="We use your location only to show the nearest stores. You can also search a town or city above."
        deniedHint="Location is off for Bilberry, so we can't show the nearest stores. Search a town or city above, or allow location in your settings."
        requestLabel="Use my location"
      />
    );
  }
  if (!location.failure) return <Skeleton />;
  return (
    <EmptyState
      icon="locate-outline"
      {...FAILURE_TEXTS[location.failure]}
      action={{ label: 'Try again', onPress: location.refreshPosition }}
    />
  );
}

export function StalePositionNotice({ location }) {
  return (
    <Notice
      icon="locate-outline"
      message={`${FAILURE_TEXTS[location.failure].title}. Showing stores near where you last were.`}
      action={{ label: 'Try again', onPress: location.refreshPosition }}
    />
  );
}
