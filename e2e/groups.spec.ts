import {
  getChatRow,
  getComposer,
  getVisibleText,
  goBack,
  openRoom,
  runMemberAction,
  selectMembers,
} from './flows/chat';
import { getHeading, getTextbox, pressButton } from './flows/signUp';
import { accounts, expect, test as base, type AppPage } from './support';

const [lek, , pim, niran] = accounts;
const GROUP_NAME = 'Gate crew';

/** Lek, the admin, is on Room Info. Pim, a member, is in the room. */
const test = base.extend<{ apps: { admin: AppPage; member: AppPage } }>({
  apps: async ({ openApp, api, t }, use) => {
    const creator = await api.signIn(lek);
    await creator.createGroup(GROUP_NAME, [await api.signIn(pim)]);
    const [admin, member] = await Promise.all([
      openApp({ account: lek }),
      openApp({ account: pim }),
    ]);
    await Promise.all([openRoom(admin, GROUP_NAME), openRoom(member, GROUP_NAME)]);
    await pressButton(admin, t('chat.room.info'));
    await use({ admin, member });
  },
});

test('a member sees a rename live', async ({ apps: { admin, member }, t }) => {
  await pressButton(admin, t('groups.name.rename'));
  await getTextbox(admin, t('groups.name.label')).fill('ประตู ๔');
  await pressButton(admin, t('common.save'));

  await expect(getHeading(member, 'ประตู ๔')).toBeVisible();
  await expect(getVisibleText(member, 'Lek Thongdee renamed the group to “ประตู ๔”')).toBeVisible();
});

test('a member sees an added member live', async ({ apps: { admin, member }, t }) => {
  await pressButton(admin, t('groups.picker.addMembers'));
  await selectMembers(admin, [niran.displayName]);
  await pressButton(admin, t('groups.picker.add'));

  await expect(getVisibleText(member, 'Lek Thongdee added Niran Boonmee')).toBeVisible();
  await expect(getVisibleText(member, '3 members')).toBeVisible();
});

test('admin actions appear on promotion and go on demotion', async ({
  apps: { admin, member },
  t,
}) => {
  await pressButton(member, t('chat.room.info'));
  const renameButton = member.getByRole('button', { name: t('groups.name.rename') });

  await runMemberAction(admin, pim.displayName, t('groups.promote.action'));
  await expect(renameButton).toBeVisible();

  await runMemberAction(admin, pim.displayName, t('groups.demote.action'));
  await expect(renameButton).toBeHidden();
});

test('a member who is removed while in the room loses it', async ({
  apps: { admin, member },
  t,
}) => {
  await runMemberAction(admin, pim.displayName, t('groups.remove.action'));

  await expect(getHeading(member, t('chat.room.removedTitle'))).toBeVisible();
  await expect(getComposer(member, t)).toBeHidden();
  await pressButton(member, t('chat.room.backToChats'));
  await expect(getChatRow(member, 'Safety team')).toBeVisible();
  await expect(getChatRow(member, GROUP_NAME)).toBeHidden();
});

test('the role passes on when the only admin leaves', async ({ apps: { admin, member }, t }) => {
  await pressButton(admin, t('groups.leave.action'));
  await pressButton(admin, t('groups.leave.confirm'));

  await expect(getChatRow(admin, 'Safety team')).toBeVisible();
  await expect(getChatRow(admin, GROUP_NAME)).toBeHidden();
  await expect(getVisibleText(member, 'The admin role passed to you')).toBeVisible();
});

test('a muted room is marked in the chat list', async ({ apps: { admin }, t }) => {
  await admin.getByRole('switch', { name: t('groups.mute') }).click();
  await goBack(admin, t);
  await goBack(admin, t);

  await expect(getChatRow(admin, GROUP_NAME)).toHaveAccessibleName(/Muted/);
});

test('a member’s sheet opens the direct chat, above the chat list', async ({
  apps: { admin },
  t,
}) => {
  await pressButton(admin, pim.displayName);
  await pressButton(admin, t('contacts.profile.message'));

  await expect(getVisibleText(admin, 'Approved, go ahead')).toBeVisible();
  await goBack(admin, t);
  await expect(getChatRow(admin, GROUP_NAME)).toBeVisible();
});
