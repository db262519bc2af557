import type { components } from './schema';

export type Schemas = components['schemas'];

export type Device = Schemas['Device'];
export type ErrorCode = Schemas['ErrorCode'];
export type Language = Schemas['Language'];
export type Member = Schemas['Member'];
export type Message = Schemas['Message'];
export type Profile = Schemas['Profile'];
export type Role = Schemas['Role'];
export type Room = Schemas['Room'];
export type RoomChange = Schemas['RoomChange'];
export type RoomType = Schemas['RoomType'];
export type SystemEvent = Schemas['SystemEvent'];
export type SystemEventCode = Schemas['SystemEventCode'];
export type User = Schemas['User'];
export type UserChange = Schemas['UserChange'];
export type UserStatus = Schemas['UserStatus'];
