import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import type { ComponentProps } from 'react';

import type { ReactionType } from '../api/types';
import { Icon } from '../components/Icon';
import { SurprisedFace } from './SurprisedFace';

const REACTION_ICONS: Record<ReactionType, ComponentProps<typeof Icon>> = {
  like: { icon: ThumbsUp, color: 'accent' },
  love: { icon: Heart, color: 'danger' },
  laugh: { icon: FaceGrinning, color: 'warning' },
  surprised: { icon: SurprisedFace, color: 'warning' },
  sad: { icon: FaceSlightlyFrowning, color: 'warning' },
  thanks: { icon: HandHeart, color: 'success' },
};

export function ReactionIcon({ type, size }: { type: ReactionType; size?: number }) {
  return <Icon {...REACTION_ICONS[type]} size={size} />;
}
