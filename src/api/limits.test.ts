/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';

import { countCodePoints, LIMITS } from './limits';

test('the limits equal those of the API contract', () => {
  const { schemas } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;

  expect(LIMITS).toEqual({
    emailMaxLength: schemas.Email.maxLength,
    passwordMinLength: schemas.NewPassword.minLength,
    passwordMaxLength: schemas.NewPassword.maxLength,
    phoneMaxLength: schemas.PhoneNumber.properties.phone.maxLength,
    displayNameMaxLength: schemas.UpdateMeRequest.properties.displayName.maxLength,
    roomNameMaxLength: schemas.RoomName.maxLength,
    messageTextMaxLength: schemas.SendMessageRequest.properties.text.maxLength,
    groupMaxMembers: schemas.CreateRoomRequest.properties.memberIds.maxItems,
  });
});

test('an emoji counts as one code point', () => {
  expect(countCodePoints('👷 ดู')).toBe(4);
});
