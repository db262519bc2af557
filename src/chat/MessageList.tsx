import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../session/useSession';
import { spacing } from '../theme';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { DaySeparator, SystemMessage, UnreadSeparator } from './TimelineMarkers';
import { getIncomingMessages, type TimelineRow } from './timelineRows';
import { AUTOSCROLL_THRESHOLD, useScrollProgress } from './useScrollProgress';
import type { Timeline } from './useTimeline';

const VISIBLE_CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
};

interface MessageListProps {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  timeline: Timeline;
  /** The row at the top of the viewport on mount. Without it the list starts at its end. */
  initialIndex?: number;
  onDrag: () => void;
  onSenderPress?: (userId: string) => void;
}

export function MessageList({
  listRef,
  timeline,
  initialIndex,
  onDrag,
  onSenderPress,
}: MessageListProps) {
  const { data: messages = [], rows, hasOlder, olderError, loadOlder, unreadMarker } = timeline;
  const currentUserId = useCurrentUser().id;
  const { isAtEnd, seenSeq, ...scrollHandlers } = useScrollProgress(rows, unreadMarker.lastReadSeq);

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
              onSenderPress={onSenderPress}
            />
          );
      }
    },
    [onSenderPress]
  );

  return (
    <View style={styles.container}>
      <FlashList
        {...scrollHandlers}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        initialScrollIndex={initialIndex}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onScrollBeginDrag={onDrag}
        ListHeaderComponent={
          <OlderMessagesStatus
            hasOlder={hasOlder}
            hasFailed={olderError !== null}
            onRetry={loadOlder}
          />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <JumpToLatestButton
          unseenCount={getIncomingMessages(messages, seenSeq, currentUserId).length}
          onPress={() => listRef.current?.scrollToEnd()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
});
