import { useState } from 'react';

import { SafetySheet } from './SafetySheet';
import type { SafetyTarget } from './safetyTarget';

/** Opens the Block/Report sheet. The caller renders `safetySheet` outside any other sheet. */
export function useSafetySheet() {
  const [target, setTarget] = useState<SafetyTarget>();
  const openSafetySheet: (nextTarget: SafetyTarget) => void = setTarget;
  const safetySheet = <SafetySheet target={target} onClose={() => setTarget(undefined)} />;
  return { openSafetySheet, safetySheet };
}
