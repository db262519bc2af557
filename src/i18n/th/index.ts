import { albums } from './albums';
import { approvals } from './approvals';
import { auth } from './auth';
import { cards } from './cards';
import { chat } from './chat';
import { checklist } from './checklist';
import { common } from './common';
import { computer } from './computer';
import { contacts } from './contacts';
import { dates } from './dates';
import { devices } from './devices';
import { errors } from './errors';
import { groups } from './groups';
import { handovers } from './handovers';
import { important } from './important';
import { invites } from './invites';
import { links } from './links';
import { media } from './media';
import { mentions } from './mentions';
import { notes } from './notes';
import { notifications } from './notifications';
import { phone } from './phone';
import { push } from './push';
import { records } from './records';
import { safety } from './safety';
import { settings } from './settings';
import { sharing } from './sharing';
import { status } from './status';
import { summary } from './summary';
import { tasks } from './tasks';

export const th = {
  albums,
  approvals,
  auth,
  cards,
  chat,
  checklist,
  common,
  computer,
  contacts,
  dates,
  devices,
  errors,
  groups,
  handovers,
  important,
  invites,
  links,
  media,
  mentions,
  notes,
  notifications,
  phone,
  push,
  records,
  safety,
  settings,
  sharing,
  status,
  summary,
  tasks,
};
