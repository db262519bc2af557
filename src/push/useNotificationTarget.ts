import { useEffect, useEffectEvent } from 'react';

import type { NotificationTarget } from '../native/notifications';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { tappedTargetChanged } from './pushSlice';

/** Calls `onTarget` once for each tapped notification, also for one tapped before the mount. */
export function useNotificationTarget(onTarget: (target: NotificationTarget) => void) {
  const dispatch = useAppDispatch();
  const target = useAppSelector(state => state.push.tappedTarget);
  const handleTarget = useEffectEvent(onTarget);
  useEffect(() => {
    if (target) {
      dispatch(tappedTargetChanged(undefined));
      handleTarget(target);
    }
  }, [dispatch, target]);
}
