import { Platform } from 'react-native';
import notifee, { type IOSNotificationCategory } from 'react-native-notify-kit';

/** The name of the Android drawable. */
export const SMALL_ICON = 'ic_notification';

const categories = new Map<string, IOSNotificationCategory>();

/** Adds or replaces one iOS category. The system accepts only the complete set. */
export function registerCategory(category: IOSNotificationCategory): Promise<void> {
  categories.set(category.id, category);
  return notifee.setNotificationCategories([...categories.values()]);
}

/** Android renders a notification's title and body as HTML. */
export function escapeHtml(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}
