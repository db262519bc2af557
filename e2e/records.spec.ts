import {
  chooseOption,
  exportRecords,
  JOB_TITLE,
  openRecords,
  postApproval,
  postHandover,
  postStep,
  REQUEST_SUBJECT,
} from './flows/cards';
import { openRoom } from './flows/chat';
import { createCrew, CREW_NAME } from './flows/messages';
import { accounts, expect, test } from './support';

const [supervisor, worker] = accounts;

test('the list and the export hold only the records of the chosen type and state', async ({
  api,
  openApp,
  t,
}) => {
  const {
    roomId,
    sessions: [sender, recipient],
  } = await createCrew(api, supervisor, worker);
  const { id } = await postHandover(sender, roomId, recipient);
  await postStep(recipient, id, { action: 'accept' });
  await postHandover(sender, roomId, recipient, { title: 'Clean formwork' });
  await postApproval(sender, roomId, [recipient]);
  const page = await openApp({ account: supervisor });
  await openRoom(page, CREW_NAME);
  await openRecords(page, t);

  await chooseOption(page, t('records.type'), t('cards.types.handover'));
  await chooseOption(page, t('records.state'), t('cards.states.accepted'));

  await expect(page.getByRole('group')).toHaveText([new RegExp(JOB_TITLE)]);
  const { csv } = await exportRecords(page, t);
  expect(csv).toContain(JOB_TITLE);
  expect(csv).not.toMatch(new RegExp(`Clean formwork|${REQUEST_SUBJECT}`));
});
