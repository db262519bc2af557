import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useStableCallback } from '../components/useStableCallback';
import { VirtualList } from '../components/VirtualList';
import { getIncomingMessages, getRowSeq, type TimelineRow } from '../messages/timelineRows';
import { useCurrentUser } from '../state/useSession';
import { spacing } from '../theme';
import { JumpIndicator } from './JumpIndicator';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { PageLoadStatus } from './PageLoadStatus';
import { DaySeparator, SystemMessage, UnreadSeparator } from './TimelineMarkers';
import { useEndFollowing } from './useEndFollowing';
import { useJumpAlignment } from './useJumpAlignment';
import type { ListPosition } from './useListPosition';
import { AUTOSCROLL_THRESHOLD, useScrollProgress } from './useScrollProgress';
import type { Timeline } from './useTimeline';

/** FlashList's default on phones. Its default in a browser mounts twice as many hidden rows. */
const DRAW_DISTANCE = 250;
const FOLLOWING_CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  animateAutoScrollToBottom: false,
};
/** A page that is appended to an old range must not carry the viewport along. */
const FIXED_CONTENT_POSITION = { startRenderingFromBottom: true };

interface MessageListProps {
  timeline: Timeline;
  position: ListPosition;
  /** The highest `seq` that the user had seen when the list mounted. */
  initialSeenSeq: number;
  onSenderPress?: (userId: string) => void;
}

export function MessageList({
  timeline,
  position,
  initialSeenSeq,
  onSenderPress,
}: MessageListProps) {
  const { data: messages = [], rows, hasOlder, olderError, loadOlder } = timeline;
  const { hasNewer, newerError, loadNewer, isJumping } = timeline;
  const { listRef, initialIndex, highlightedSeq, keepPosition, showLatest } = position;
  const alignmentProps = useJumpAlignment(position);
  const currentUserId = useCurrentUser().id;
  const { isAtEnd, seenSeq, trackScroll, onViewableItemsChanged } = useScrollProgress(
    rows,
    initialSeenSeq
  );
  const following = useEndFollowing(position, timeline);
  const handleScroll = useStableCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      trackScroll(nativeEvent);
      following.trackScroll(nativeEvent);
    }
  );

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<TimelineRow>) => {
      switch (row.type) {
        case 'day':
          return <DaySeparator createdAt={row.createdAt} />;
        case 'unread':
          return <UnreadSeparator count={row.unreadCount} />;
        case 'system':
          return <SystemMessage message={row.message} />;
        case 'message':
          return (
            <MessageRow
              message={row.message}
              senderId={row.senderId}
              isFirstInGroup={row.isFirstInGroup}
              isHighlighted={getRowSeq(row) === highlightedSeq}
              onSenderPress={onSenderPress}
            />
          );
      }
    },
    [highlightedSeq, onSenderPress]
  );

  return (
    <View style={styles.container} onLayout={following.trackLayout}>
      <VirtualList
        {...alignmentProps}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={
          hasNewer ? FIXED_CONTENT_POSITION : FOLLOWING_CONTENT_POSITION
        }
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onEndReached={hasNewer ? loadNewer : undefined}
        onScroll={handleScroll}
        onContentSizeChange={following.trackLastRow}
        onViewableItemsChanged={onViewableItemsChanged}
        onScrollBeginDrag={keepPosition}
        ListHeaderComponent={
          <PageLoadStatus
            direction="older"
            hasMore={hasOlder}
            hasFailed={olderError !== null}
            onRetry={loadOlder}
          />
        }
        ListFooterComponent={
          hasNewer ? (
            <PageLoadStatus
              direction="newer"
              hasMore
              hasFailed={newerError !== null}
              onRetry={loadNewer}
            />
          ) : null
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isJumping && <JumpIndicator />}
      {(hasNewer || !isAtEnd) && (
        <JumpToLatestButton
          unseenCount={hasNewer ? 0 : getIncomingMessages(messages, seenSeq, currentUserId).length}
          onPress={showLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
});
