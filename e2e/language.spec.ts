import { createI18n } from '../src/i18n/createI18n';
import { openCardForm } from './flows/cards';
import { goBack, openRoom, openTab } from './flows/chat';
import { openGamePicker } from './flows/games';
import { listUntranslatedTexts } from './flows/language';
import { openRoomSearch } from './flows/messageSearch';
import { getHeading, pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const thai = createI18n('th').t;
const TABS = ['chats', 'tasks', 'contacts', 'settings'] as const;

/** The labels of the rows that open a screen, whose title is the same text. */
const SETTINGS_SCREENS = [
  'invites.personal.title',
  'invites.scanner.title',
  'devices.title',
  'safety.blockedUsers.title',
  'settings.editName',
  'settings.password.title',
  'settings.phone.title',
  'settings.deletion.title',
] as const;
const NEW_CHAT_SCREENS = ['groups.newGroup', 'contacts.add'] as const;
const ROOM_INFO_SCREENS = [
  'checklist.title',
  'notes.library.title',
  'records.title',
  'summary.title',
  'groups.picker.addMembers',
  'invites.group.title',
  'groups.name.rename',
] as const;

test(
  'switching to Thai translates the tabs and the screens above them without a restart',
  { tag: '@acceptance' },
  async ({ openApp, t }) => {
    const page = await openApp({ account: accounts[0] });

    async function expectThaiScreen() {
      await expect(page.getByLabel(thai('common.loading')).filter({ visible: true })).toBeHidden();
      await expect.poll(() => listUntranslatedTexts(page)).toEqual([]);
    }

    async function expectThaiScreens(titles: string[]) {
      for (const title of titles) {
        await page.getByRole('button', { name: title }).click();
        await expect(getHeading(page, title)).toBeVisible();
        await expectThaiScreen();
        await goBack(page, thai);
      }
    }

    // Each tab stays mounted, so it has English text to replace.
    for (const tab of TABS) await openTab(page, t(`common.tabs.${tab}`));

    await page.getByRole('button', { name: 'Language' }).click();
    await page.getByRole('radio', { name: 'ไทย' }).click();

    await expect(getHeading(page, 'การตั้งค่า')).toBeVisible();
    for (const tab of TABS) {
      const name = thai(`common.tabs.${tab}`);
      await openTab(page, name);
      await expect(page.getByRole('tab', { selected: true })).toContainText(name);
      await expectThaiScreen();
    }
    await expectThaiScreens(SETTINGS_SCREENS.map(key => thai(key)));

    await openTab(page, thai('common.tabs.chats'));
    await pressButton(page, thai('chat.newChat'));
    await expectThaiScreens(NEW_CHAT_SCREENS.map(key => thai(key)));
    await expectThaiScreen();
    await goBack(page, thai);

    await openRoom(page, 'Tower B structure');
    await expectThaiScreen();
    for (const openScreen of [
      () => openCardForm(page, thai, 'handover'),
      () => openCardForm(page, thai, 'approval'),
      () => openGamePicker(page, thai),
      () => openRoomSearch(page, thai),
    ]) {
      await openScreen();
      await expect(getHeading(page, 'Tower B structure')).toBeHidden();
      await expectThaiScreen();
      await goBack(page, thai);
    }

    await pressButton(page, thai('chat.room.info'));
    await expectThaiScreens(ROOM_INFO_SCREENS.map(key => thai(key)));
    await expectThaiScreen();
  }
);
