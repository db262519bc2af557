import { albums } from './albums';
import { approvals } from './approvals';
import { auth } from './auth';
import { boards } from './boards';
import { calls } from './calls';
import { cards } from './cards';
import { chat } from './chat';
import { checklist } from './checklist';
import { common } from './common';
import { computer } from './computer';
import { contacts } from './contacts';
import { dates } from './dates';
import { devices } from './devices';
import { editing } from './editing';
import { errors } from './errors';
import { forwarding } from './forwarding';
import { games } from './games';
import { groups } from './groups';
import { handovers } from './handovers';
import { important } from './important';
import { invites } from './invites';
import { links } from './links';
import { media } from './media';
import { mentions } from './mentions';
import { messageSearch } from './messageSearch';
import { notes } from './notes';
import { notifications } from './notifications';
import { phone } from './phone';
import { push } from './push';
import { reactions } from './reactions';
import { receipts } from './receipts';
import { records } from './records';
import { safety } from './safety';
import { settings } from './settings';
import { sharing } from './sharing';
import { status } from './status';
import { summary } from './summary';
import { tasks } from './tasks';
import { voice } from './voice';

export const th = {
  albums,
  approvals,
  auth,
  boards,
  calls,
  cards,
  chat,
  checklist,
  common,
  computer,
  contacts,
  dates,
  devices,
  editing,
  errors,
  forwarding,
  games,
  groups,
  handovers,
  important,
  invites,
  links,
  media,
  mentions,
  messageSearch,
  notes,
  notifications,
  phone,
  push,
  reactions,
  receipts,
  records,
  safety,
  settings,
  sharing,
  status,
  summary,
  tasks,
  voice,
};
