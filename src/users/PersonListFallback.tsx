import { StyleSheet, View } from 'react-native';

import type { CachedQuery } from '../cache/useCachedQuery';
import { ErrorState } from '../components/ErrorState';
import { ListSkeleton } from '../components/ListSkeleton';
import { PERSON_AVATAR_SIZE } from './PersonRow';

/** Replaces a sheet's list of people that is loading or has failed to load. */
export function PersonListFallback({ query: { error, refetch } }: { query: CachedQuery<unknown> }) {
  return (
    <View style={error ? styles.error : styles.skeleton}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <ListSkeleton avatarSize={PERSON_AVATAR_SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 204 },
  error: { height: 380 },
});
