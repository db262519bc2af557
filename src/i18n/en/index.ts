import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { contacts } from './contacts';
import { dates } from './dates';
import { errors } from './errors';
import { groups } from './groups';
import { phone } from './phone';
import { settings } from './settings';

export const en = { auth, chat, common, contacts, dates, errors, groups, phone, settings };
