import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { contacts } from './contacts';
import { dates } from './dates';
import { errors } from './errors';
import { groups } from './groups';
import { important } from './important';
import { links } from './links';
import { media } from './media';
import { mentions } from './mentions';
import { notifications } from './notifications';
import { phone } from './phone';
import { push } from './push';
import { settings } from './settings';
import { sharing } from './sharing';
import { status } from './status';

export const th = {
  auth,
  chat,
  common,
  contacts,
  dates,
  errors,
  groups,
  important,
  links,
  media,
  mentions,
  notifications,
  phone,
  push,
  settings,
  sharing,
  status,
};
